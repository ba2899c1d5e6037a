import { createStore } from 'zustand'
import type { AudioSession } from '@/services/AudioSession'
import type { SpeechEngine } from '@/services/SpeechEngine'
import type { TextRange } from '@/utils/TextRange'
import type { PlaybackStep } from './steps/PlaybackStep'

/** Plays one step and publishes the range of the row text being spoken. */
export class StepPlayer {
  readonly store = createStore<{ wordRange: TextRange | null }>(() => ({
    wordRange: null,
  }))

  constructor(
    private readonly speechEngine: SpeechEngine,
    private readonly audioSession: AudioSession,
    private readonly resolveVoiceId: () => Promise<string | null>
  ) {}

  async playStep(
    step: PlaybackStep,
    speed: number,
    signal: AbortSignal
  ): Promise<void> {
    if (step.type === 'pause') {
      return this.audioSession.waitForDelay(step.durationSec, signal)
    }

    const voiceId = await this.resolveVoiceId()
    if (signal.aborted) return
    const onProgress = (spokenRange: TextRange): void => {
      if (signal.aborted) return
      this.store.setState({ wordRange: step.findRowRange(spokenRange) })
    }
    signal.addEventListener('abort', this.clearWordRange)
    try {
      const utterance = { text: step.text, speed, voiceId, onProgress }
      await this.speechEngine.speakUtterance(utterance, signal)
    } finally {
      signal.removeEventListener('abort', this.clearWordRange)
      if (!signal.aborted) this.clearWordRange()
    }
  }

  private readonly clearWordRange = (): void => {
    this.store.setState({ wordRange: null })
  }
}
