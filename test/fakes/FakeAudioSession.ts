import type {
  AudioSession,
  AudioSessionEvent,
  NowPlayingInfo,
  RemoteCommand,
} from '@/services/AudioSession'
import { EventChannel } from '../../dev/EventChannel'

type PendingDelay = { endClockMs: number; resolve: () => void }

/** An audio session with a virtual clock that runs only while it is active. */
export class FakeAudioSession
  extends EventChannel<AudioSessionEvent>
  implements AudioSession
{
  readonly requestedDelaysSec: number[] = []
  activationCount = 0
  isActive = false
  isFocusRefused = false
  nowPlaying: NowPlayingInfo | null = null
  private clockMs = 0
  private readonly pendingDelays = new Set<PendingDelay>()

  get pendingDelayCount(): number {
    return this.pendingDelays.size
  }

  async activateSession(): Promise<void> {
    if (this.isFocusRefused) throw new Error('Audio focus was refused')
    this.activationCount += 1
    this.isActive = true
  }

  async suspendSession(): Promise<void> {
    this.isActive = false
  }

  async deactivateSession(): Promise<void> {
    this.isActive = false
    this.nowPlaying = null
  }

  async setNowPlaying(info: NowPlayingInfo): Promise<void> {
    this.nowPlaying = info
  }

  getClockSec(): number {
    return this.clockMs / 1000
  }

  waitForDelay(delaySec: number, signal: AbortSignal): Promise<void> {
    this.requestedDelaysSec.push(delaySec)
    return new Promise((resolve) => {
      const delay = {
        endClockMs: this.clockMs + Math.round(delaySec * 1000),
        resolve: () => {
          signal.removeEventListener('abort', delay.resolve)
          this.pendingDelays.delete(delay)
          resolve()
        },
      }
      signal.addEventListener('abort', delay.resolve)
      this.pendingDelays.add(delay)
    })
  }

  advanceClock(durationSec: number): void {
    if (!this.isActive) return
    this.clockMs += Math.round(durationSec * 1000)
    for (const delay of this.pendingDelays) {
      if (delay.endClockMs <= this.clockMs) delay.resolve()
    }
  }

  finishDelay(): void {
    for (const { endClockMs } of this.pendingDelays) {
      this.advanceClock((endClockMs - this.clockMs) / 1000)
    }
  }

  sendRemoteCommand(command: RemoteCommand): void {
    this.emitEvent({ type: 'remoteCommand', command })
  }
}
