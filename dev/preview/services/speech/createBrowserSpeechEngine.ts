import type { SpeechEngine, Voice } from '@/services/SpeechEngine'
import { simulation } from '../../simulation'
import { createEspeakSpeaker, ESPEAK_VOICES } from './createEspeakSpeaker'
import { getWebSpeechVoices, speakWithWebSpeech } from './webSpeech'

function hasOfflineVoice(voices: Voice[]): boolean {
  return voices.some(({ requiresNetwork }) => !requiresNetwork)
}

/** Speaks with the browser's voices, or with espeak-ng when it has none. */
export function createBrowserSpeechEngine(): SpeechEngine {
  let speakWithEspeak: SpeechEngine['speakUtterance'] | undefined

  return {
    async speakUtterance(utterance, signal) {
      // The end-to-end tests listen for this event.
      window.dispatchEvent(new CustomEvent('utterance', { detail: utterance }))
      simulation.store.setState({ lastSpokenText: utterance.text })

      const voices = await getWebSpeechVoices()
      if (hasOfflineVoice(voices)) return speakWithWebSpeech(utterance, signal)
      speakWithEspeak ??= createEspeakSpeaker()
      return speakWithEspeak(utterance, signal)
    },

    async getVoices() {
      const voices = await getWebSpeechVoices()
      return hasOfflineVoice(voices) ? voices : ESPEAK_VOICES
    },

    requestEngineInstall: async () =>
      alert('A phone opens its app store here.'),
  }
}
