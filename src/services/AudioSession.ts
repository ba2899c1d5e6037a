import type { Unsubscribe } from '@/utils/Unsubscribe'

export type RemoteCommand = 'play' | 'pause' | 'next' | 'previous'

export type AudioSessionEvent =
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'outputDisconnected' }
  | { type: 'remoteCommand'; command: RemoteCommand }

/** What the lock screen, the notification and a car display show. */
export type NowPlayingInfo = {
  title: string
  subtitle: string
  isPlaying: boolean
}

/** Calls take effect in call order, also when the caller does not await them. */
export type AudioSession = {
  /**
   * Requests audio focus and starts the audio clock. On refusal iOS rejects,
   * and Android reports `interruptionBegan`.
   */
  activateSession(): Promise<void>
  /** Stops the audio clock and keeps the lock-screen controls. */
  suspendSession(): Promise<void>
  /** Stops the audio clock, removes the controls and releases audio focus. */
  deactivateSession(): Promise<void>
  /** Shows or updates the lock-screen controls. */
  setNowPlaying(info: NowPlayingInfo): Promise<void>
  /** Returns the audio clock, which advances only in an active session. */
  getClockSec(): number
  /**
   * Resolves after `delaySec` on the audio clock, or at once when `signal`
   * aborts. Unlike a JS timer, it fires while an Android phone is locked.
   */
  waitForDelay(delaySec: number, signal: AbortSignal): Promise<void>
  subscribe(listener: (event: AudioSessionEvent) => void): Unsubscribe
}
