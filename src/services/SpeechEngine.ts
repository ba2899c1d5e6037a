import type { TextRange } from '@/utils/TextRange'

export type Voice = {
  id: string
  /** Null when the platform reports only an id, as Android does. */
  name: string | null
  /** BCP 47 language tag. */
  language: string
  isEnhanced: boolean
  requiresNetwork: boolean
}

export type Utterance = {
  /** Plain text of at most 3,000 characters. It is never parsed as markup. */
  text: string
  /** Multiplier of the voice's normal rate. */
  speed: number
  /** Null, or the id of a missing voice, selects the system's default voice. */
  voiceId: string | null
  /** Receives the range of `text` being spoken, if the engine reports it. */
  onProgress?: (range: TextRange) => void
}

export type SpeechErrorCode = 'engineMissing' | 'synthesisFailed'

export class SpeechError extends Error {
  readonly code: SpeechErrorCode

  constructor(code: SpeechErrorCode, options?: ErrorOptions) {
    super(`Speech failed with code ${code}`, options)
    this.name = 'SpeechError'
    this.code = code
  }
}

export type SpeechEngine = {
  /**
   * Resolves when `utterance` finishes, or rejects with `SpeechError`.
   * Aborting `signal` stops the utterance and resolves at once. The caller
   * aborts an unfinished utterance before it starts the next one.
   */
  speakUtterance(utterance: Utterance, signal: AbortSignal): Promise<void>
  /** Returns the installed voices, or rejects with `SpeechError`. */
  getVoices(): Promise<Voice[]>
  /** Opens the store page of a speech engine. */
  requestEngineInstall(): Promise<void>
}
