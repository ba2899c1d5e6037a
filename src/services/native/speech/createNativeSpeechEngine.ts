import { Mutex } from 'async-mutex'
import { Platform } from 'react-native'
import {
  type SpeechEngine,
  SpeechError,
  type Utterance,
} from '@/services/SpeechEngine'
import type { TextRange } from '@/utils/TextRange'
import { getErrorCode } from '../getErrorCode'
import { createAndroidEngineConfigurator } from './createAndroidEngineConfigurator'
import { createUtteranceChannel } from './createUtteranceChannel'
import { escapeSpeechMarkup } from './escapeSpeechMarkup'
import { getInstalledVoices } from './getInstalledVoices'
import { getIosSpeakOptions } from './getIosSpeakOptions'
import {
  type SpeakOptions,
  tts,
  type TtsEvent,
  type TtsProgressEvent,
} from './tts'

function throwSpeechError(cause: unknown): never {
  const isEngineMissing = getErrorCode(cause) === 'no_engine'
  throw new SpeechError(isEngineMissing ? 'engineMissing' : 'synthesisFailed', {
    cause,
  })
}

function getProgressRange(event: TtsProgressEvent): TextRange {
  return 'location' in event
    ? { start: event.location, end: event.location + event.length }
    : { start: event.start, end: event.end }
}

export function createNativeSpeechEngine(locale: string): SpeechEngine {
  const channel = createUtteranceChannel()
  const configureAndroidEngine = createAndroidEngineConfigurator(locale)
  // Orders each stop after its own start and before the next one.
  const mutex = new Mutex()

  async function prepareEngine(utterance: Utterance): Promise<SpeakOptions> {
    if (Platform.OS === 'ios') return getIosSpeakOptions(utterance)
    await configureAndroidEngine(utterance)
    return {}
  }

  function speakUtterance(
    utterance: Utterance,
    signal: AbortSignal
  ): Promise<void> {
    if (signal.aborted) return Promise.resolve()

    let handleAbort: () => void
    const completion = new Promise<void>((resolve, reject) => {
      function handleEvent(event: TtsEvent): void {
        if (signal.aborted) return
        switch (event.name) {
          case 'tts-progress':
            return utterance.onProgress?.(getProgressRange(event))
          case 'tts-finish':
            return resolve()
          case 'tts-cancel':
          case 'tts-error':
            return reject(new Error(`The engine emitted ${event.name}`))
        }
      }

      async function startUtterance(): Promise<void> {
        const options = await prepareEngine(utterance)
        if (signal.aborted) return
        const text = escapeSpeechMarkup(utterance.text)
        await channel.startUtterance(text, options, handleEvent)
      }

      handleAbort = () => {
        void mutex.runExclusive(channel.stopUtterance)
        resolve()
      }
      signal.addEventListener('abort', handleAbort)
      mutex.runExclusive(startUtterance).catch(reject)
    })

    return completion
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .catch(throwSpeechError)
  }

  return {
    speakUtterance,
    getVoices: () => getInstalledVoices().catch(throwSpeechError),
    async requestEngineInstall() {
      await tts.requestInstallEngine()
    },
  }
}
