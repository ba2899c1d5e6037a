import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'
import type { SecureStorage } from '@/services/KeyValueStorage'

export function createNativeSecureStorage(): SecureStorage {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key })
      return credentials ? credentials.password : null
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        // An iOS backup cannot restore the item to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // The Android Keystore encrypts it without a biometric prompt.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      if (!result) throw new Error(`The keychain did not store key ${key}`)
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key })
    },
  }
}
