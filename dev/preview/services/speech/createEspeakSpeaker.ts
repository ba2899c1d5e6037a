import {
  type SpeechEngine,
  SpeechError,
  type Utterance,
  type Voice,
} from '@/services/SpeechEngine'
import { playSourceNode } from '../playSourceNode'
import type { SynthesisRequest } from './espeakWorker'

export const ESPEAK_VOICES: Voice[] = [
  { id: 'en-us', name: 'eSpeak Michael', language: 'en-US' },
  { id: 'en-us+f3', name: 'eSpeak Annie', language: 'en-US' },
  { id: 'en-gb', name: 'eSpeak Edward', language: 'en-GB' },
].map((voice) => ({ ...voice, isEnhanced: false, requiresNetwork: false }))

/** espeak-ng reports no word times, so they are estimated from the offsets. */
function scheduleProgress(
  { text, onProgress }: Utterance,
  durationSec: number
): number[] {
  return [...text.matchAll(/[\p{L}\p{N}'’]+/gu)].map(({ 0: word, index }) =>
    window.setTimeout(
      () => onProgress?.({ start: index, end: index + word.length }),
      (1000 * durationSec * index) / text.length
    )
  )
}

export function createEspeakSpeaker(): SpeechEngine['speakUtterance'] {
  const worker = new Worker(new URL('./espeakWorker.ts', import.meta.url), {
    type: 'module',
  })
  const context = new AudioContext()

  function synthesizeWav(
    request: SynthesisRequest
  ): Promise<ArrayBuffer | null> {
    const { port1, port2 } = new MessageChannel()
    worker.postMessage(request, [port2])
    return new Promise((resolve) => {
      port1.onmessage = ({ data }) => {
        port1.close()
        resolve(data)
      }
    })
  }

  return async (utterance, signal) => {
    const { text, speed } = utterance
    const voiceId = utterance.voiceId ?? ESPEAK_VOICES[0].id
    const wav = await synthesizeWav({ text, speed, voiceId })
    if (!wav) throw new SpeechError('synthesisFailed')

    const buffer = await context.decodeAudioData(wav)
    const timeoutIds = scheduleProgress(utterance, buffer.duration)
    await playSourceNode(new AudioBufferSourceNode(context, { buffer }), signal)
    timeoutIds.forEach(clearTimeout)
  }
}
