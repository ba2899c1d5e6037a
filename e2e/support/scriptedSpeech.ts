export type ScriptedSpeech = {
  finishUtterance(): void
  failUtterance(): void
  reportWord(word: string): void
  onSpeak?: (text: string) => void
}

declare global {
  var scriptedSpeech: ScriptedSpeech
}

/** Runs in the page. It gives the browser silent voices that end on command. */
export function installScriptedSpeech(): void {
  const voices = [
    { name: 'Ava (Premium)', lang: 'en-US', localService: true },
    { name: 'Samantha', lang: 'en-US', localService: true },
    { name: 'Aria', lang: 'en-US', localService: false },
    { name: 'Daniel', lang: 'en-GB', localService: true },
    { name: 'Amélie', lang: 'fr-CA', localService: true },
  ].map((voice) => ({ ...voice, voiceURI: voice.name, default: false }))
  let utterance: SpeechSynthesisUtterance | null = null

  // The real setter accepts only the browser's own voice objects.
  Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', {
    writable: true,
  })
  speechSynthesis.getVoices = () => voices
  speechSynthesis.cancel = () => {
    utterance = null
  }
  speechSynthesis.speak = (nextUtterance) => {
    utterance = nextUtterance
    scriptedSpeech.onSpeak?.(nextUtterance.text)
  }

  globalThis.scriptedSpeech = {
    finishUtterance: () => void utterance?.dispatchEvent(new Event('end')),
    failUtterance: () => void utterance?.dispatchEvent(new Event('error')),
    reportWord: (word) => {
      const range = {
        charIndex: utterance?.text.indexOf(word),
        charLength: word.length,
      }
      utterance?.dispatchEvent(Object.assign(new Event('boundary'), range))
    },
  }
}
