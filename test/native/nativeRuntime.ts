export type PlatformName = 'ios' | 'android'

export const PLATFORM_NAMES: PlatformName[] = ['ios', 'android']

const PLATFORM_MODULE = 'react-native/Libraries/Utilities/Platform'

/** Returns the React Native instance of the current module registry. */
export function getReactNative(): typeof import('react-native') {
  return jest.requireActual('react-native')
}

export function registerNativeModule(name: string, nativeModule: object) {
  getReactNative().NativeModules[name] = nativeModule
}

export function emitNativeEvent(eventName: string, payload: object) {
  getReactNative().DeviceEventEmitter.emit(eventName, payload)
}

/** The methods that NativeEventEmitter requires of a native module. */
export const EVENT_EMITTER_METHODS = {
  addListener() {},
  removeListeners() {},
}

export function createNativeError(code: string) {
  return Object.assign(new Error(`Native error ${code}`), { code })
}

/** Starts an empty module registry in which React Native runs as `platformName`. */
export function resetNativeRuntime(platformName: PlatformName) {
  jest.resetModules()
  jest.dontMock('react-native/Libraries/AppState/AppState')
  jest.dontMock('react-native/Libraries/Linking/Linking')
  jest.doMock(PLATFORM_MODULE, () =>
    jest.requireActual(`${PLATFORM_MODULE}.${platformName}`)
  )
  registerNativeModule('PlatformConstants', {
    getConstants: () => ({
      isTesting: true,
      osVersion: '26.0',
      Version: 36,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
  })
}
