import type { NetworkMonitor } from '@/services/NetworkMonitor'
import { installNativeModules } from '../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../test/native/nativeRuntime'
import { flushPromises } from '../../../test/support/flushPromises'

async function createFixture(platformName: PlatformName) {
  const { netInfo } = await installNativeModules(platformName)
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockReturnValue(new Promise(() => {}))
  const monitor: NetworkMonitor = jest
    .requireActual('./createNativeNetworkMonitor')
    .createNativeNetworkMonitor()
  const onlineStates: boolean[] = []
  monitor.subscribe((isOnline) => onlineStates.push(isOnline))
  await flushPromises()
  return { netInfo, fetchSpy, onlineStates }
}

describe.each(PLATFORM_NAMES)('network monitor on %s', (platformName) => {
  it('reports the current state and then only changes of it', async () => {
    const { netInfo, onlineStates } = await createFixture(platformName)

    netInfo.changeConnection('cellular')
    netInfo.changeConnection('none')
    netInfo.changeConnection('wifi')

    expect(onlineStates).toEqual([true, false, true])
  })

  it('sends no reachability request', async () => {
    const { fetchSpy } = await createFixture(platformName)

    expect(fetchSpy).not.toHaveBeenCalled()
  })
})
