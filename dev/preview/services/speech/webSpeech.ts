import {
  SpeechError,
  type Utterance,
  type Voice,
} from '@/services/SpeechEngine'

const VOICE_LOAD_TIMEOUT_MS = 300

// Chrome fills the voice list shortly after the first getVoices() call.
const voicesLoaded = new Promise((resolve) => {
  if (speechSynthesis.getVoices().length > 0) return resolve(undefined)
  speechSynthesis.addEventListener('voiceschanged', resolve)
  setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS)
})

export async function getWebSpeechVoices(): Promise<Voice[]> {
  await voicesLoaded
  return speechSynthesis.getVoices().map((voice) => ({
    id: voice.voiceURI,
    name: voice.name,
    language: voice.lang,
    isEnhanced: /enhanced|premium|natural/i.test(voice.name),
    requiresNetwork: !voice.localService,
  }))
}

export function speakWithWebSpeech(
  { text, speed, voiceId, onProgress }: Utterance,
  signal: AbortSignal
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve()

    function cancelSpeech(): void {
      resolve()
      speechSynthesis.cancel()
    }

    const utterance = new SpeechSynthesisUtterance(text)
    utterance.rate = speed
    utterance.voice =
      speechSynthesis
        .getVoices()
        .find(({ voiceURI }) => voiceURI === voiceId) ?? null
    utterance.onboundary = ({ charIndex, charLength }) =>
      onProgress?.({ start: charIndex, end: charIndex + charLength })
    utterance.onerror = () => reject(new SpeechError('synthesisFailed'))
    utterance.onend = () => {
      signal.removeEventListener('abort', cancelSpeech)
      resolve()
    }
    signal.addEventListener('abort', cancelSpeech)
    speechSynthesis.speak(utterance)
  })
}
