import { createApiCloudFolder } from '@/api/cloud-folder/createApiCloudFolder'
import type { Services } from '@/services/Services'
import { createDevBilling, type StoreMode } from '../../createDevBilling'
import { simulation } from '../simulation'
import { createBrowserDatabase } from './createBrowserDatabase'
import { createBrowserDevice } from './createBrowserDevice'
import { createBrowserFileTransfer } from './createBrowserFileTransfer'
import { createWebAudioSession } from './createWebAudioSession'
import { localKeyValueStorage } from './localKeyValueStorage'
import { createPreviewApiClient, createPreviewNetworkMonitor } from './network'
import { popupAuthorizationBrowser } from './popupAuthorizationBrowser'
import { createBrowserSpeechEngine } from './speech/createBrowserSpeechEngine'

function getStoreMode(): StoreMode {
  const { isOffline, storeMode } = simulation.store.getState()
  return isOffline ? 'offline' : storeMode
}

export async function createPreviewServices(): Promise<Services> {
  const apiClient = createPreviewApiClient()

  return {
    apiClient,
    audioSession: createWebAudioSession(),
    billing: createDevBilling(localKeyValueStorage, getStoreMode),
    cloudFolder: createApiCloudFolder({
      apiClient,
      authorizationBrowser: popupAuthorizationBrowser,
      secureStorage: localKeyValueStorage,
      redirectTarget: 'preview',
    }),
    database: await createBrowserDatabase(),
    device: createBrowserDevice(),
    fileTransfer: createBrowserFileTransfer(),
    haptics: { playTick: () => {} },
    keyValueStorage: localKeyValueStorage,
    networkMonitor: createPreviewNetworkMonitor(),
    speechEngine: createBrowserSpeechEngine(),
    splashScreen: { hideSplash: async () => {} },
  }
}
