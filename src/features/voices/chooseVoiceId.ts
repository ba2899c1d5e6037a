import type { Voice } from '@/services/SpeechEngine'

/**
 * Returns `chosenVoiceId` if it is installed, and otherwise the default voice.
 * Where the system's default (null) could be a network voice, which would send
 * the text off the device, the default is the best offline voice.
 */
export function chooseVoiceId(
  rankedVoices: Voice[],
  chosenVoiceId: string | null
): string | null {
  if (rankedVoices.some(({ id }) => id === chosenVoiceId)) return chosenVoiceId
  if (!rankedVoices.some(({ requiresNetwork }) => requiresNetwork)) return null
  return (
    rankedVoices.find(({ requiresNetwork }) => !requiresNetwork)?.id ?? null
  )
}
