import { registerNativeModule } from '../nativeRuntime'

type Entry = { key: string; value: string }

export function installAsyncStorage() {
  const valueByKey = new Map<string, string>()

  registerNativeModule('RNAsyncStorage', {
    getValues: async (_name: string, keys: string[]) =>
      keys.map((key) => ({ key, value: valueByKey.get(key) ?? null })),
    setValues: async (_name: string, entries: Entry[]) =>
      entries.forEach(({ key, value }) => valueByKey.set(key, value)),
    removeValues: async (_name: string, keys: string[]) =>
      keys.forEach((key) => valueByKey.delete(key)),
  })
}
