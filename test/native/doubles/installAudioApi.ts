import { flushPromises } from '../../support/flushPromises'
import {
  createNativeError,
  type PlatformName,
  registerNativeModule,
} from '../nativeRuntime'
import { createAudioContextHost } from './createAudioContextHost'
import { createAudioEventRegistry } from './createAudioEventRegistry'

const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'previousTrack',
  'nextTrack',
  'skipBackward',
  'skipForward',
  'seekTo',
]

type NotificationOptions = { control?: string; enabled?: boolean }

/** Doubles the native module and the JSI bindings of react-native-audio-api. */
export function installAudioApi(platformName: PlatformName) {
  const isIos = platformName === 'ios'
  const eventRegistry = createAudioEventRegistry()
  let wasNotificationShown = false

  const audioApi = {
    context: createAudioContextHost(eventRegistry.invokeHandler),
    emitEvent: eventRegistry.emitEvent,
    controls: new Set(isIos ? IOS_DEFAULT_CONTROLS : []),
    notification: null as object | null,
    sessionOptions: null as object | null,
    focusRequestCount: 0,
    hasFocus: false,
    rejectsSessionActivity: false,
  }

  // Each AudioContext creates a native worklet runtime.
  jest.doMock('react-native-worklets', () => ({
    ...jest.requireActual('react-native-worklets'),
    createWorkletRuntime: () => ({}),
  }))

  registerNativeModule('AudioAPIModule', {
    install() {
      Object.assign(globalThis, {
        AudioEventEmitter: eventRegistry,
        createAudioContext: () => audioApi.context,
      })
    },
    getDevicePreferredSampleRate: () => 48_000,
    setAudioSessionOptions(category: string, mode: string, options: string[]) {
      audioApi.sessionOptions = { category, mode, options }
    },
    observeAudioInterruptions(_focusType: string, isEnabled: boolean) {
      audioApi.hasFocus = isEnabled
      if (isEnabled) audioApi.focusRequestCount += 1
    },
    async setAudioSessionActivity() {
      await flushPromises()
      if (audioApi.rejectsSessionActivity)
        throw createNativeError('E_AUDIO_SESSION')
    },
    async showNotification(
      _type: string,
      _key: string,
      { control, enabled, ...metadata }: NotificationOptions
    ) {
      if (control && enabled) audioApi.controls.add(control)
      if (control && !enabled) audioApi.controls.delete(control)
      audioApi.notification = { ...audioApi.notification, ...metadata }
      wasNotificationShown = true
      return { success: true }
    },
    async hideNotification() {
      if (isIos && !wasNotificationShown) {
        return { success: false, error: 'Failed to hide notification' }
      }
      if (!isIos) audioApi.controls.clear()
      audioApi.notification = null
      return { success: true }
    },
    isNotificationActive: async () => audioApi.notification !== null,
  })
  return audioApi
}
