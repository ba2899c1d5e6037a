import {
  createNativeError,
  emitNativeEvent,
  EVENT_EMITTER_METHODS,
  type PlatformName,
  registerNativeModule,
} from '../nativeRuntime'

const ANDROID_MAX_TEXT_LENGTH = 4000

const VOICES_BY_PLATFORM = {
  ios: [
    { id: 'voice-1', name: 'Samantha', language: 'en-US', quality: 300 },
    { id: 'voice-2', name: 'Daniel', language: 'en-GB', quality: 500 },
  ],
  android: [
    { id: 'voice-1', language: 'en-US', networkConnectionRequired: false },
    { id: 'voice-2', language: 'en-GB', networkConnectionRequired: true },
    { id: 'voice-3', language: 'en-AU', notInstalled: true },
  ].map((voice) => ({ ...voice, name: voice.id, quality: 400 })),
}

type NativeUtterance = { text: string; rate: number; voiceId: string | null }

/** Doubles TextToSpeech.m or TextToSpeechModule.java of react-native-tts. */
export function installTextToSpeech(platformName: PlatformName) {
  const voices = VOICES_BY_PLATFORM[platformName]
  const queuedIds: (number | string)[] = []
  const stoppedIds: (number | string)[] = []
  let androidRate = 1
  let androidVoiceId: string | null = null

  const textToSpeech = {
    utterances: [] as NativeUtterance[],
    isEngineInstalled: true,
    isStoreOpen: false,
    reusesUtteranceId: false,
    finishesBeforeResolving: false,
    getQueueLength: () => queuedIds.length,
    endUtterance(eventName = 'tts-finish') {
      emitNativeEvent(eventName, { utteranceId: queuedIds.shift() })
    },
    emitProgress(start: number, end: number) {
      const range =
        platformName === 'ios'
          ? { location: start, length: end - start }
          : { start, end }
      emitNativeEvent('tts-progress', { utteranceId: queuedIds[0], ...range })
    },
  }

  function hasVoice(voiceId?: string) {
    return voices.some((voice) => voice.id === voiceId)
  }

  function enqueueUtterance(utterance: NativeUtterance) {
    // The worst order: a stopped utterance's last event arrives in the next speak().
    for (const utteranceId of stoppedIds.splice(0)) {
      emitNativeEvent(platformName === 'ios' ? 'tts-finish' : 'tts-cancel', {
        utteranceId,
      })
    }
    const utteranceCount = textToSpeech.utterances.push(utterance)
    const idNumber = textToSpeech.reusesUtteranceId ? 1 : utteranceCount
    const utteranceId = platformName === 'ios' ? idNumber : String(idNumber)
    queuedIds.push(utteranceId)
    emitNativeEvent('tts-start', { utteranceId })
    if (textToSpeech.finishesBeforeResolving) textToSpeech.endUtterance()
    return utteranceId
  }

  function stopQueue() {
    stoppedIds.push(...queuedIds.splice(0))
  }

  function assertEngineInstalled() {
    if (!textToSpeech.isEngineInstalled) throw createNativeError('no_engine')
  }

  const iosMethods = {
    addListener(eventName: string) {
      if (eventName === 'tts-error')
        throw new Error('tts-error is not a supported event')
    },
    async speak(text: string, { rate = 0.5, iosVoiceId = '' }) {
      if (rate <= 0 || rate >= 1) throw createNativeError('bad_rate')
      return enqueueUtterance({
        text,
        rate,
        voiceId: hasVoice(iosVoiceId) ? iosVoiceId : null,
      })
    },
    async stop(onWordBoundary: unknown) {
      if (typeof onWordBoundary !== 'boolean')
        throw new TypeError('onWordBoundary must be a boolean')
      stopQueue()
    },
  }

  const androidMethods = {
    getInitStatus: async () => assertEngineInstalled(),
    async requestInstallEngine() {
      textToSpeech.isStoreOpen = true
    },
    async setDefaultRate(rate: number, skipTransform: boolean) {
      androidRate = skipTransform ? rate : Math.max(rate * 2, rate * 4 - 1)
    },
    async setDefaultVoice(voiceId: string) {
      if (!hasVoice(voiceId)) throw createNativeError('not_found')
      androidVoiceId = voiceId
    },
    async setDefaultLanguage() {
      androidVoiceId = null
    },
    async speak(text: string) {
      if (text.length >= ANDROID_MAX_TEXT_LENGTH)
        throw createNativeError('lang_missing_data')
      return enqueueUtterance({
        text,
        rate: androidRate,
        voiceId: androidVoiceId,
      })
    },
    async stop() {
      assertEngineInstalled()
      stopQueue()
    },
  }

  registerNativeModule('TextToSpeech', {
    ...EVENT_EMITTER_METHODS,
    ...(platformName === 'ios' ? iosMethods : androidMethods),
    voices: async () => voices,
  })
  return textToSpeech
}
