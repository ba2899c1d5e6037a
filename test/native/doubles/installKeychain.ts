import { registerNativeModule } from '../nativeRuntime'

type Options = { service: string; accessible?: string }

export function installKeychain() {
  const itemByService = new Map<string, Options & { password: string }>()

  registerNativeModule('RNKeychainManager', {
    async setGenericPasswordForOptions(
      options: Options,
      _username: string,
      password: string
    ) {
      itemByService.set(options.service, { ...options, password })
      return { service: options.service }
    },
    getGenericPasswordForOptions: async ({ service }: Options) =>
      itemByService.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }: Options) =>
      itemByService.delete(service),
  })
  return { itemByService }
}
