import { Platform } from 'react-native'
import { createApiClient } from '@/api/createApiClient'
import type { Services } from '@/services/Services'
import { createNativeAudioSession } from './audio/createNativeAudioSession'
import { createStoreKitBilling } from './billing/createStoreKitBilling'
import { createUnavailableBilling } from './billing/createUnavailableBilling'
import { createNativeDatabase } from './createNativeDatabase'
import { createNativeDevice } from './createNativeDevice'
import { createNativeHaptics } from './createNativeHaptics'
import { createNativeKeyValueStorage } from './createNativeKeyValueStorage'
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor'
import { createNativeSplashScreen } from './createNativeSplashScreen'
import { createNativeFileTransfer } from './files/createNativeFileTransfer'
import { createNativeSpeechEngine } from './speech/createNativeSpeechEngine'

export function createNativeServices(apiUrl: string): Services {
  const device = createNativeDevice()
  const networkMonitor = createNativeNetworkMonitor()

  return {
    apiClient: createApiClient(apiUrl),
    audioSession: createNativeAudioSession(),
    billing:
      Platform.OS === 'ios'
        ? createStoreKitBilling(networkMonitor)
        : createUnavailableBilling(),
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
