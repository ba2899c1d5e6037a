import type { SecureStorage } from '@/services/KeyValueStorage'
import { installNativeModules } from '../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../test/native/nativeRuntime'

async function createFixture(platformName: PlatformName) {
  const { keychain } = await installNativeModules(platformName)
  const storage: SecureStorage = jest
    .requireActual('./createNativeSecureStorage')
    .createNativeSecureStorage()
  await storage.setItem('token', 'secret')
  return { keychain, storage }
}

describe.each(PLATFORM_NAMES)('secure storage on %s', (platformName) => {
  it('keeps a separate value for each key', async () => {
    const { storage } = await createFixture(platformName)

    await storage.setItem('otherToken', 'other secret')

    expect(await storage.getItem('token')).toBe('secret')
  })

  it('returns null for a removed key', async () => {
    const { storage } = await createFixture(platformName)

    await storage.removeItem('token')

    expect(await storage.getItem('token')).toBeNull()
  })
})

it('restricts an iOS item to this device', async () => {
  const { keychain } = await createFixture('ios')

  expect(keychain.itemByService.get('token')?.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly'
  )
})
