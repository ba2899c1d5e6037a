import { SpeechError, type Voice } from '@/services/SpeechEngine'

/**
 * Returns `chosenVoiceId` if it is installed, and otherwise the default voice.
 * Where the system's default (null) could be a network voice, which would send
 * the text off the device, the default is the best offline voice. Throws a
 * `SpeechError` if there is none.
 */
export function chooseVoiceId(
  rankedVoices: Voice[],
  chosenVoiceId: string | null
): string | null {
  if (rankedVoices.some(({ id }) => id === chosenVoiceId)) return chosenVoiceId
  if (!rankedVoices.some(({ requiresNetwork }) => requiresNetwork)) return null

  const offlineVoice = rankedVoices.find((voice) => !voice.requiresNetwork)
  if (!offlineVoice) throw new SpeechError('synthesisFailed')
  return offlineVoice.id
}
