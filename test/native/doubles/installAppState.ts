import {
  emitNativeEvent,
  EVENT_EMITTER_METHODS,
  registerNativeModule,
} from '../nativeRuntime'

export function installAppState() {
  registerNativeModule('AppState', {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
  })

  return {
    changeState(appState: 'active' | 'inactive' | 'background') {
      emitNativeEvent('appStateDidChange', { app_state: appState })
    },
  }
}
