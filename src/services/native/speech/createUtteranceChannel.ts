import { subscribeToTtsEvents } from './subscribeToTtsEvents'
import { type SpeakOptions, tts, type TtsEvent, type UtteranceId } from './tts'

type TtsEventListener = (event: TtsEvent) => void

/** The caller awaits each operation before it begins the next. */
type UtteranceChannel = {
  /** Starts `text` and passes only that utterance's events to `listener`. */
  startUtterance(
    text: string,
    options: SpeakOptions,
    listener: TtsEventListener
  ): Promise<void>
  stopUtterance(): Promise<void>
}

export function createUtteranceChannel(): UtteranceChannel {
  let handleEvent: TtsEventListener | null = null
  let currentId: UtteranceId | null = null
  let stoppedId: UtteranceId | null = null

  subscribeToTtsEvents((event) => handleEvent?.(event))

  return {
    async startUtterance(text, options, listener) {
      // Events can arrive before speak() resolves with their utteranceId.
      const earlyEvents: TtsEvent[] = []
      handleEvent = (event) => earlyEvents.push(event)
      currentId = await tts.speak(text, options)

      // iOS emits tts-finish for a stopped utterance and can reuse its id, an
      // object address. Until tts-start, events with that id are the old one's.
      let isIdAmbiguous = currentId === stoppedId
      handleEvent = (event) => {
        if (event.utteranceId !== currentId) return
        if (event.name === 'tts-start') isIdAmbiguous = false
        if (!isIdAmbiguous) listener(event)
      }
      earlyEvents.forEach(handleEvent)
    },

    async stopUtterance() {
      handleEvent = null
      stoppedId = currentId
      // stop() rejects only when no engine is ready, and then nothing speaks.
      await tts.stop(false).catch(() => undefined)
    },
  }
}
