import type { TextRange } from '@/utils/TextRange'

export type SpeechStep = {
  type: 'speech'
  /** The offset in the row text up to which this step speaks. */
  endOffset: number
  text: string
  /** Maps a range of `text` to the row text; null if it has no source there. */
  findRowRange: (spokenRange: TextRange) => TextRange | null
}

/** A pause inside a row. The "next" command ends it early. */
export type PauseStep = {
  type: 'pause'
  /** The offset in the row text at which the pause occurs. */
  endOffset: number
  durationSec: number
}

export type PlaybackStep = SpeechStep | PauseStep
