import type { Utterance } from '@/services/SpeechEngine'
import type { SpeakOptions } from './tts'

const NORMAL_RATE = 0.5

/** AVSpeechUtterance's rate 0.5 is normal, and 1 is about four times that. */
function convertSpeedToRate(speed: number): number {
  return speed < 1 ? speed * NORMAL_RATE : NORMAL_RATE + (speed - 1) / 6
}

/** iOS itself falls back to the default voice when `voiceId` is unknown. */
export function getIosSpeakOptions({
  speed,
  voiceId,
}: Utterance): SpeakOptions {
  const rate = convertSpeedToRate(speed)
  return voiceId === null ? { rate } : { rate, iosVoiceId: voiceId }
}
