import { installAppState } from './doubles/installAppState'
import { installAsyncStorage } from './doubles/installAsyncStorage'
import { installAudioApi } from './doubles/installAudioApi'
import { installFileModules } from './doubles/installFileModules'
import { installInAppBrowser } from './doubles/installInAppBrowser'
import { installKeychain } from './doubles/installKeychain'
import { installLinking } from './doubles/installLinking'
import { installNetInfo } from './doubles/installNetInfo'
import { installNitroSqlite } from './doubles/installNitroSqlite'
import { installStoreKit } from './doubles/installStoreKit'
import { installTextToSpeech } from './doubles/installTextToSpeech'
import {
  type PlatformName,
  registerNativeModule,
  resetNativeRuntime,
} from './nativeRuntime'

/**
 * Resets the module registry and doubles each native module. Load the code
 * under test afterward, with `jest.requireActual`: libraries capture their
 * native module on import.
 */
export async function installNativeModules(platformName: PlatformName) {
  resetNativeRuntime(platformName)

  const appState = installAppState()
  const linking = installLinking(platformName)
  const bootSplash = { getConstants: () => ({}), hide: jest.fn(async () => {}) }
  const hapticFeedback = { trigger: jest.fn() }
  registerNativeModule('RNBootSplash', bootSplash)
  registerNativeModule('RNHapticFeedback', hapticFeedback)
  installAsyncStorage()

  return {
    appState,
    audioApi: installAudioApi(platformName),
    bootSplash,
    browser: installInAppBrowser(platformName, linking, appState),
    files: installFileModules(platformName),
    hapticFeedback,
    keychain: installKeychain(),
    linking,
    netInfo: installNetInfo(),
    sqlite: await installNitroSqlite(),
    storeKit: installStoreKit(),
    textToSpeech: installTextToSpeech(platformName),
  }
}
