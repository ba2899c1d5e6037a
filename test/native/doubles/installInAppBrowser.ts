import { flushPromises } from '../../support/flushPromises'
import { type PlatformName, registerNativeModule } from '../nativeRuntime'
import type { installAppState } from './installAppState'
import type { installLinking } from './installLinking'

export function installInAppBrowser(
  platformName: PlatformName,
  linking: ReturnType<typeof installLinking>,
  appState: ReturnType<typeof installAppState>
) {
  let resolveSession: (result: object) => void

  async function dismissCustomTab() {
    resolveSession({ type: 'dismiss' })
    await flushPromises()
    appState.changeState('active')
  }

  const browser = {
    openedUrl: null as string | null,
    async followRedirect(url: string) {
      if (platformName === 'ios')
        return resolveSession({ type: 'success', url })
      linking.receiveUrl(url)
      await dismissCustomTab()
    },
    async closeBrowser() {
      if (platformName === 'ios') return resolveSession({ type: 'cancel' })
      await dismissCustomTab()
    },
  }

  function openSession(url: string) {
    browser.openedUrl = url
    return new Promise((resolve) => {
      resolveSession = resolve
    })
  }

  registerNativeModule(
    'RNInAppBrowser',
    platformName === 'ios'
      ? { openAuth: openSession }
      : { open: ({ url }: { url: string }) => openSession(url), close() {} }
  )
  return browser
}
