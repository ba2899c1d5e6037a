type Handler = { eventName: string; callback: (payload: object) => void }

/** Doubles AudioEventHandlerRegistry.cpp of react-native-audio-api. */
export function createAudioEventRegistry() {
  const handlerById = new Map<string, Handler>()
  let handlerCount = 0

  return {
    addAudioEventListener(eventName: string, callback: Handler['callback']) {
      handlerCount += 1
      handlerById.set(String(handlerCount), { eventName, callback })
      return String(handlerCount)
    },
    removeAudioEventListener(_eventName: string, handlerId: string) {
      handlerById.delete(handlerId)
    },
    invokeHandler(handlerId: string) {
      handlerById.get(handlerId)?.callback({})
    },
    emitEvent(eventName: string, payload = {}) {
      for (const handler of [...handlerById.values()]) {
        if (handler.eventName === eventName) handler.callback(payload)
      }
    },
  }
}
