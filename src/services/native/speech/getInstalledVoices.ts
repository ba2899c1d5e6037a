import type { Voice } from '@/services/SpeechEngine'
import { tts } from './tts'

// Android rates ordinary voices up to 400, and iOS rates them 300.
const ENHANCED_QUALITY = 500

export async function getInstalledVoices(): Promise<Voice[]> {
  await tts.getInitStatus()
  const voices = await tts.voices()
  return voices
    .filter((voice) => !voice.notInstalled)
    .map((voice) => ({
      id: voice.id,
      name: voice.name === voice.id ? null : voice.name,
      language: voice.language,
      isEnhanced: voice.quality >= ENHANCED_QUALITY,
      requiresNetwork: voice.networkConnectionRequired ?? false,
    }))
}
