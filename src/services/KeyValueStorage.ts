export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** Storage for credentials, encrypted by the operating system. */
export type SecureStorage = KeyValueStorage
