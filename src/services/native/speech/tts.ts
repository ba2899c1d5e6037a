import Tts from 'react-native-tts'

export type TtsEventName =
  'tts-start' | 'tts-progress' | 'tts-finish' | 'tts-cancel' | 'tts-error'

/** A number on iOS and a string on Android. */
export type UtteranceId = number | string

type IosRange = { location: number; length: number }
type AndroidRange = { start: number; end: number }

export type TtsProgressEvent = { name: 'tts-progress' } & (
  IosRange | AndroidRange
)

export type TtsEvent = { utteranceId: UtteranceId } & (
  TtsProgressEvent | { name: Exclude<TtsEventName, 'tts-progress'> }
)

export type SpeakOptions = { rate?: number; iosVoiceId?: string }

type CorrectedTts = Omit<typeof Tts, 'speak'> & {
  speak(text: string, options: SpeakOptions): Promise<UtteranceId>
}

/** react-native-tts, whose published types do not match its implementation. */
export const tts = Tts as unknown as CorrectedTts
