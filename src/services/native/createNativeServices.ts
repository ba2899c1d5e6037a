import { Platform } from 'react-native'
import { createApiCloudFolder } from '@/api/cloud-folder/createApiCloudFolder'
import { createApiClient } from '@/api/createApiClient'
import type { Services } from '@/services/Services'
import { createNativeAudioSession } from './audio/createNativeAudioSession'
import { createStoreKitBilling } from './billing/createStoreKitBilling'
import { createUnavailableBilling } from './billing/createUnavailableBilling'
import { createNativeAuthorizationBrowser } from './createNativeAuthorizationBrowser'
import { createNativeDatabase } from './createNativeDatabase'
import { createNativeDevice } from './createNativeDevice'
import { createNativeHaptics } from './createNativeHaptics'
import { createNativeKeyValueStorage } from './createNativeKeyValueStorage'
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor'
import { createNativeSecureStorage } from './createNativeSecureStorage'
import { createNativeSplashScreen } from './createNativeSplashScreen'
import { createNativeFileTransfer } from './files/createNativeFileTransfer'
import { createNativeSpeechEngine } from './speech/createNativeSpeechEngine'

export function createNativeServices(apiUrl: string): Services {
  const apiClient = createApiClient(apiUrl)
  const device = createNativeDevice()
  const networkMonitor = createNativeNetworkMonitor()

  return {
    apiClient,
    audioSession: createNativeAudioSession(),
    billing:
      Platform.OS === 'ios'
        ? createStoreKitBilling(networkMonitor)
        : createUnavailableBilling(),
    cloudFolder: createApiCloudFolder({
      apiClient,
      authorizationBrowser: createNativeAuthorizationBrowser(),
      secureStorage: createNativeSecureStorage(),
      redirectTarget: 'app',
    }),
    database: createNativeDatabase(),
    device,
    fileTransfer: createNativeFileTransfer(),
    haptics: createNativeHaptics(),
    keyValueStorage: createNativeKeyValueStorage(),
    networkMonitor,
    speechEngine: createNativeSpeechEngine(device.getLocale()),
    splashScreen: createNativeSplashScreen(),
  }
}
