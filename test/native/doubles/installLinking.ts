import {
  emitNativeEvent,
  EVENT_EMITTER_METHODS,
  type PlatformName,
  registerNativeModule,
} from '../nativeRuntime'

export function installLinking(platformName: PlatformName) {
  const linking = {
    initialUrl: null as string | null,
    openedUrls: [] as string[],
    areSettingsOpen: false,
    receiveUrl(url: string) {
      // MainActivity.onNewIntent replaces the activity's intent.
      if (platformName === 'android') linking.initialUrl = url
      emitNativeEvent('url', { url })
    },
  }

  registerNativeModule(
    platformName === 'ios' ? 'LinkingManager' : 'IntentAndroid',
    {
      ...EVENT_EMITTER_METHODS,
      getInitialURL: async () => linking.initialUrl,
      openURL: async (url: string) => linking.openedUrls.push(url),
      async openSettings() {
        linking.areSettingsOpen = true
      },
    }
  )
  return linking
}
