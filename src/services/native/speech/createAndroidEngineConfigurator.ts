import type { Utterance } from '@/services/SpeechEngine'
import { tts } from './tts'

/** Android takes the rate and the voice as engine state, not per utterance. */
export function createAndroidEngineConfigurator(
  locale: string
): (utterance: Utterance) => Promise<void> {
  let currentVoiceId: string | null = null

  async function selectDefaultVoice(): Promise<void> {
    if (currentVoiceId === null) return
    // The library has no reset, but setting a language selects its default
    // voice. If the engine lacks the language, the current voice still speaks.
    await tts.setDefaultLanguage(locale).catch(() => undefined)
    currentVoiceId = null
  }

  async function selectVoice(voiceId: string): Promise<void> {
    // Selecting a voice lists all of them, which is too slow for each row.
    if (voiceId === currentVoiceId) return
    try {
      await tts.setDefaultVoice(voiceId)
      currentVoiceId = voiceId
    } catch {
      await selectDefaultVoice()
    }
  }

  return async function configureEngine({ speed, voiceId }) {
    await tts.getInitStatus()
    // With skipTransform the rate is a plain multiplier.
    await tts.setDefaultRate(speed, true)
    await (voiceId === null ? selectDefaultVoice() : selectVoice(voiceId))
  }
}
