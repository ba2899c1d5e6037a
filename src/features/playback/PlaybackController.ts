import { createStore } from 'zustand'
import type { Pace } from '@/features/outlines/listeningTime'
import type { Outline } from '@/features/outlines/Outline'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import type { AudioSession } from '@/services/AudioSession'
import { SpeechError } from '@/services/SpeechEngine'
import { logError } from '@/utils/logError'
import { findNextRow, findPlayableRow, findPreviousRow } from './playbackOrder'
import type { PlaybackPosition, PlaybackState } from './PlaybackState'
import type { StepPlayer } from './StepPlayer'
import { findNextStep } from './steps/findNextStep'
import type { PlaybackStep } from './steps/PlaybackStep'

type PlaybackDependencies = {
  audioSession: AudioSession
  stepPlayer: StepPlayer
  /** Returns undefined for an outline that is closed, deleted or locked. */
  findPlayableDocument: (outlineId: string) => OutlineDocument | undefined
  getPace: (outline: Outline) => Pace
  getRowSteps: (document: OutlineDocument, row: Row) => PlaybackStep[]
  shouldPauseBetween: (row: Row, nextRow: Row) => boolean
}

type Cursor = PlaybackPosition & { document: OutlineDocument }

function createPosition(outlineId: string, row: Row): PlaybackPosition {
  return { outlineId, row, completedStep: null }
}

/** Owns playback. It uses no JS timers, which stop on a locked Android phone. */
export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => ({
    status: 'idle',
    position: null,
  }))
  private abortController = new AbortController()

  constructor(private readonly dependencies: PlaybackDependencies) {}

  /** Returns the current position together with its document. */
  findCursor(): Cursor | null {
    const { position } = this.store.getState()
    if (!position) return null
    const document = this.dependencies.findPlayableDocument(position.outlineId)
    return document ? { ...position, document } : null
  }

  playFromRow(outlineId: string, row: Row): void {
    this.startRun(createPosition(outlineId, row))
  }

  /** Moves to `row` of the loaded outline without starting or stopping. */
  moveToRow(row: Row): void {
    const { status, position: previous } = this.store.getState()
    if (!previous) return
    const position = createPosition(previous.outlineId, row)
    if (status === 'playing') this.startRun(position)
    else if (status === 'interrupted') this.endRun({ status, position })
    else this.endRun({ status: 'paused', position })
  }

  /** Adopts a newer object for the current row without interrupting speech. */
  refreshRow(row: Row): void {
    const { position } = this.store.getState()
    if (position) this.store.setState({ position: { ...position, row } })
  }

  resumePlayback(): void {
    const { status, position } = this.store.getState()
    const cursor = this.findCursor()
    if (!position || !cursor || status === 'playing') return
    if (status !== 'finished') return this.startRun(position)

    const firstRow = findPlayableRow(cursor.document, 0)
    if (firstRow) this.playFromRow(position.outlineId, firstRow)
  }

  pausePlayback(): void {
    const { status, position } = this.store.getState()
    if (status === 'playing' || status === 'interrupted') {
      this.endRun({ status: 'paused', position })
    }
  }

  interruptPlayback(): void {
    const { status, position } = this.store.getState()
    if (status === 'playing') this.endRun({ status: 'interrupted', position })
  }

  finishPlayback(row: Row): void {
    const { position } = this.store.getState()
    if (!position) return
    this.endRun({ status: 'finished', position: { ...position, row } })
  }

  stopPlayback(): void {
    this.abortController.abort()
    this.dependencies.audioSession.deactivateSession().catch(logError)
    this.store.setState({ status: 'idle', position: null }, true)
  }

  /** Continues after the pause inside the current row, if it has one. */
  skipPause(): void {
    const cursor = this.findCursor()
    if (!cursor) return
    const { document, outlineId, row } = cursor
    const steps = this.dependencies.getRowSteps(document, row)
    const completedStep = steps.find(({ type }) => type === 'pause')
    if (completedStep) this.startRun({ outlineId, row, completedStep })
  }

  /** Ends a pause inside the row, or else moves to the next row. */
  skipForward(): void {
    const state = this.store.getState()
    if (state.status === 'playing' && state.step?.type === 'pause') {
      return this.startRun({ ...state.position, completedStep: state.step })
    }
    const cursor = this.findCursor()
    const nextRow = cursor && findNextRow(cursor.document, cursor.row)
    if (nextRow) this.moveToRow(nextRow)
  }

  skipBackward(): void {
    const cursor = this.findCursor()
    const previousRow = cursor && findPreviousRow(cursor.document, cursor.row)
    if (previousRow) this.moveToRow(previousRow)
  }

  private startRun(position: PlaybackPosition): void {
    const document = this.dependencies.findPlayableDocument(position.outlineId)
    if (!document?.playableIndex.isPlayable(position.row.index)) return

    this.abortController.abort()
    this.abortController = new AbortController()
    const { signal } = this.abortController
    this.playRows(signal).catch((error) => {
      if (!signal.aborted) this.failPlayback(error)
    })
    this.store.setState({ status: 'playing', position, step: null }, true)
  }

  private endRun(state: PlaybackState): void {
    this.abortController.abort()
    this.dependencies.audioSession.suspendSession().catch(logError)
    this.store.setState(state, true)
  }

  private failPlayback(error: unknown): void {
    const { position } = this.store.getState()
    const errorCode =
      error instanceof SpeechError ? error.code : 'audioUnavailable'
    if (position) this.endRun({ status: 'failed', position, errorCode })
  }

  private getCursor(): Cursor {
    const cursor = this.findCursor()
    if (!cursor) throw new Error('A run is active without a playable document')
    return cursor
  }

  private async playRows(signal: AbortSignal): Promise<void> {
    const { audioSession, getPace } = this.dependencies
    await audioSession.activateSession()

    const silentRowIds = new Set<string>()
    while (!signal.aborted) {
      const lastStep = await this.playRemainingSteps(signal)
      if (signal.aborted) return

      const { document, row, completedStep } = this.getCursor()
      // Reaching the same silent row twice means a loop with nothing to say.
      if (completedStep) silentRowIds.clear()
      else if (silentRowIds.has(row.id)) return this.pausePlayback()
      else silentRowIds.add(row.id)

      const { delaySec } = getPace(document.outline)
      const hasNextRow = findNextRow(document, row) !== null
      if (lastStep?.type === 'speech' && hasNextRow && delaySec > 0) {
        await audioSession.waitForDelay(delaySec, signal)
      }
      if (!signal.aborted) this.advanceRow()
    }
  }

  /** Plays the rest of the current row and returns the last step it played. */
  private async playRemainingSteps(
    signal: AbortSignal
  ): Promise<PlaybackStep | null> {
    const { stepPlayer, getPace, getRowSteps } = this.dependencies
    let lastStep: PlaybackStep | null = null
    while (!signal.aborted) {
      const { document, row, completedStep } = this.getCursor()
      const step = findNextStep(getRowSteps(document, row), completedStep)
      if (!step) break

      this.store.setState({ step })
      await stepPlayer.playStep(step, getPace(document.outline).speed, signal)
      if (!signal.aborted) this.completeStep(step)
      lastStep = step
    }
    return lastStep
  }

  private completeStep(completedStep: PlaybackStep): void {
    const { outlineId, row } = this.getCursor()
    const position = { outlineId, row, completedStep }
    this.store.setState({ position, step: null })
  }

  private advanceRow(): void {
    const { document, outlineId, row } = this.getCursor()
    const nextRow = findNextRow(document, row)
    if (!nextRow) return this.finishPlayback(row)

    const position = createPosition(outlineId, nextRow)
    if (this.dependencies.shouldPauseBetween(row, nextRow)) {
      this.endRun({ status: 'paused', position })
    } else {
      this.store.setState({ position })
    }
  }
}
