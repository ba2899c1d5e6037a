import type { Services } from '@/services/Services'
import { installNativeModules } from '../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../test/native/nativeRuntime'

async function createFixture(platformName: PlatformName) {
  const doubles = await installNativeModules(platformName)
  const services: Services = jest
    .requireActual('./createNativeServices')
    .createNativeServices('https://api.example.com')
  return { ...doubles, services }
}

describe.each(PLATFORM_NAMES)('native services on %s', (platformName) => {
  it('points the API client at the configured address', async () => {
    const { services } = await createFixture(platformName)

    expect(services.apiClient.defaults.baseURL).toBe('https://api.example.com')
  })

  it('reads a stored preference', async () => {
    const { services } = await createFixture(platformName)

    await services.keyValueStorage.setItem('speed', '1.5')

    expect(await services.keyValueStorage.getItem('speed')).toBe('1.5')
  })

  it('returns null for a removed preference', async () => {
    const { services } = await createFixture(platformName)
    await services.keyValueStorage.setItem('speed', '1.5')

    await services.keyValueStorage.removeItem('speed')

    expect(await services.keyValueStorage.getItem('speed')).toBeNull()
  })

  it('reports the background and the return from it, but not a system sheet', async () => {
    const { services, appState } = await createFixture(platformName)
    const listener = jest.fn()
    services.device.subscribeToForeground(listener)

    appState.changeState('inactive')
    appState.changeState('active')
    appState.changeState('background')
    appState.changeState('active')

    expect(listener.mock.calls).toEqual([[false], [true]])
  })

  it('opens a URL', async () => {
    const { services, linking } = await createFixture(platformName)

    await services.device.openUrl('https://example.com/terms')

    expect(linking.openedUrls).toEqual(['https://example.com/terms'])
  })

  it('opens the system settings', async () => {
    const { services, linking } = await createFixture(platformName)

    await services.device.openAppSettings()

    expect(linking.areSettingsOpen).toBe(true)
  })

  it('plays a haptic tick that respects the system setting', async () => {
    const { services, hapticFeedback } = await createFixture(platformName)

    services.haptics.playTick()

    expect(hapticFeedback.trigger.mock.calls).toMatchObject([
      ['impactLight', { ignoreAndroidSystemSettings: false }],
    ])
  })

  it('fades out the splash screen', async () => {
    const { services, bootSplash } = await createFixture(platformName)

    await services.splashScreen.hideSplash()

    expect(bootSplash.hide).toHaveBeenCalledWith(true)
  })
})

describe('billing', () => {
  it('sells through StoreKit on iOS', async () => {
    const { services } = await createFixture('ios')

    expect(await services.billing.getProducts()).toHaveLength(4)
  })

  it('is unavailable on Android', async () => {
    const { services } = await createFixture('android')

    await expect(services.billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    })
  })

  it('grants the free tier on Android', async () => {
    const { services } = await createFixture('android')

    expect(await services.billing.getCurrentEntitlement()).toEqual({
      tier: 'free',
      expiresAt: null,
      productId: null,
    })
  })
})
