import { AxiosError } from 'axios'
import { createApiClient } from '@/api/createApiClient'
import type { Services } from '@/services/Services'
import { EventChannel } from '../../dev/EventChannel'
import { FakeAudioSession } from './FakeAudioSession'
import { FakeBilling } from './FakeBilling'
import { FakeCloudFolder } from './FakeCloudFolder'
import { openFakeDatabase } from './FakeDatabase'
import { FakeFileTransfer } from './FakeFileTransfer'
import { FakeKeyValueStorage } from './FakeKeyValueStorage'
import { FakeNetworkMonitor } from './FakeNetworkMonitor'
import { FakeSpeechEngine } from './FakeSpeechEngine'

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>

function createFakeDevice() {
  const foregroundEvents = new EventChannel<boolean>()
  return {
    foregroundEvents,
    getLocale: () => 'en-US',
    openUrl: jest.fn().mockResolvedValue(undefined),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    subscribeToForeground: foregroundEvents.subscribe,
  }
}

/**
 * Also freezes JS timers, as a locked Android phone does. The server is
 * unreachable until a test sets `apiClient.defaults.adapter`.
 */
export async function createFakeServices() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  const apiClient = createApiClient('https://api.example')
  apiClient.defaults.adapter = () =>
    Promise.reject(new AxiosError('Unreachable', AxiosError.ERR_NETWORK))

  return {
    apiClient,
    audioSession: new FakeAudioSession(),
    billing: new FakeBilling(),
    cloudFolder: new FakeCloudFolder(),
    database: await openFakeDatabase(),
    device: createFakeDevice(),
    fileTransfer: new FakeFileTransfer(),
    haptics: { playTick: jest.fn() },
    keyValueStorage: new FakeKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    speechEngine: new FakeSpeechEngine(),
    splashScreen: { hideSplash: jest.fn().mockResolvedValue(undefined) },
  } satisfies Services
}

/** Returns the services of a new process on the same phone. */
export async function restartServices({
  billing,
  cloudFolder,
  database,
  keyValueStorage,
}: FakeServices): Promise<FakeServices> {
  return {
    ...(await createFakeServices()),
    billing,
    cloudFolder,
    database,
    keyValueStorage,
  }
}
