import {
  emitNativeEvent,
  EVENT_EMITTER_METHODS,
  registerNativeModule,
} from '../nativeRuntime'

export function installNetInfo() {
  let state = { type: 'wifi', isConnected: true }

  registerNativeModule('RNCNetInfo', {
    ...EVENT_EMITTER_METHODS,
    configure() {},
    getCurrentState: async () => state,
  })

  return {
    changeConnection(type: 'wifi' | 'cellular' | 'none') {
      state = { type, isConnected: type !== 'none' }
      emitNativeEvent('netInfo.networkStatusDidChange', state)
    },
  }
}
