import type { Row } from '@/features/outlines/Row'
import type { SpeechErrorCode } from '@/services/SpeechEngine'
import type { PlaybackStep } from './steps/PlaybackStep'

export type PlaybackPosition = {
  outlineId: string
  row: Row
  /** Playback continues after this step; null at the start of the row. */
  completedStep: PlaybackStep | null
}

export type PlaybackErrorCode = SpeechErrorCode | 'audioUnavailable'

export type LoadedPlaybackState = { position: PlaybackPosition } & (
  | { status: 'playing'; step: PlaybackStep | null }
  | { status: 'paused' }
  /** Paused by the system, which may ask to resume. */
  | { status: 'interrupted' }
  | { status: 'failed'; errorCode: PlaybackErrorCode }
  | { status: 'finished' }
)

export type PlaybackState =
  { status: 'idle'; position: null } | LoadedPlaybackState
