import type { KeyValueStorage } from '@/services/KeyValueStorage'

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>()
  isDiskFull = false

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isDiskFull) {
      throw new Error(`Simulated write failure for key ${key}`)
    }
    this.values.set(key, value)
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key)
  }
}
