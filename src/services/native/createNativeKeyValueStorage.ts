import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { KeyValueStorage } from '@/services/KeyValueStorage'

export function createNativeKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('obiter-preferences')
}
