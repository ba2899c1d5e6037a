import { createStore } from 'zustand'
import type { Row } from '@/features/outlines/Row'
import {
  containsRow,
  findSameRow,
  getEnclosingSection,
  isSection,
} from '@/features/outlines/rowTree'
import type { AudioSession } from '@/services/AudioSession'

type SleepTimerState =
  | { mode: 'off' }
  | { mode: 'duration'; durationMin: number; endClockSec: number }
  /** `section` is null among top-level rows that belong to no section. */
  | { mode: 'section'; section: Row | null }

/**
 * Decides at each row boundary whether playback should stop. A duration runs
 * on the audio clock, so it counts listening time and works while locked.
 */
export class SleepTimer {
  readonly store = createStore<SleepTimerState>(() => ({ mode: 'off' }))

  constructor(private readonly audioSession: AudioSession) {}

  stopAfterDuration(durationMin: number): void {
    const endClockSec = this.audioSession.getClockSec() + durationMin * 60
    this.store.setState({ mode: 'duration', durationMin, endClockSec }, true)
  }

  stopAfterSection(rows: Row[], currentRow: Row): void {
    const section = getEnclosingSection(rows, currentRow)
    this.store.setState({ mode: 'section', section }, true)
  }

  cancelTimer(): void {
    this.store.setState({ mode: 'off' }, true)
  }

  /** Keeps the section up to date after a jump or a new revision. */
  followCurrentRow(rows: Row[], currentRow: Row): void {
    const state = this.store.getState()
    if (state.mode !== 'section') return

    const section = state.section && findSameRow(rows, state.section)
    if (section && containsRow(section, currentRow)) {
      this.store.setState({ section })
    } else {
      this.stopAfterSection(rows, currentRow)
    }
  }

  /** Returns whether the timer expires here, and if so turns it off. */
  consumeExpiry(row: Row, nextRow: Row): boolean {
    const hasExpired = this.hasExpired(row, nextRow)
    if (hasExpired) this.cancelTimer()
    return hasExpired
  }

  private hasExpired(row: Row, nextRow: Row): boolean {
    const state = this.store.getState()
    switch (state.mode) {
      case 'off':
        return false
      case 'duration':
        return this.audioSession.getClockSec() >= state.endClockSec
      case 'section': {
        const isLoopRestarting = nextRow.index <= row.index
        const isLeavingSection = state.section
          ? !containsRow(state.section, nextRow)
          : isSection(nextRow)
        return isLoopRestarting || isLeavingSection
      }
    }
  }
}
