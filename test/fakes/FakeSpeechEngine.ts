import {
  type SpeechEngine,
  SpeechError,
  type SpeechErrorCode,
  type Utterance,
  type Voice,
} from '@/services/SpeechEngine'

const ANDROID_MAX_TEXT_LENGTH = 4000

type RecordedUtterance = Utterance & {
  signal: AbortSignal
  isSettled: boolean
  settle: (error?: SpeechError) => void
}

/**
 * An engine whose utterances end when a test says so. Like the real ones, it
 * rejects long text and can report events for an utterance that was stopped.
 */
export class FakeSpeechEngine implements SpeechEngine {
  readonly utterances: RecordedUtterance[] = []
  voices: Voice[] = []
  isInstalled = true
  installRequestCount = 0

  get spokenTexts(): string[] {
    return this.utterances.map(({ text }) => text)
  }

  get audibleUtterances(): RecordedUtterance[] {
    return this.utterances.filter(
      ({ isSettled, signal }) => !isSettled && !signal.aborted
    )
  }

  async speakUtterance(
    utterance: Utterance,
    signal: AbortSignal
  ): Promise<void> {
    if (!this.isInstalled) throw new SpeechError('engineMissing')
    if (utterance.text.length >= ANDROID_MAX_TEXT_LENGTH) {
      throw new SpeechError('synthesisFailed')
    }

    return new Promise((resolve, reject) => {
      const record: RecordedUtterance = {
        ...utterance,
        signal,
        isSettled: false,
        settle: (error) => {
          record.isSettled = true
          if (error) reject(error)
          else resolve()
        },
      }
      this.utterances.push(record)
    })
  }

  async getVoices(): Promise<Voice[]> {
    if (!this.isInstalled) throw new SpeechError('engineMissing')
    return this.voices
  }

  async requestEngineInstall(): Promise<void> {
    this.installRequestCount += 1
  }

  finishUtterance(): void {
    this.audibleUtterances[0]?.settle()
  }

  failUtterance(code: SpeechErrorCode = 'synthesisFailed'): void {
    this.audibleUtterances[0]?.settle(new SpeechError(code))
  }

  /** Reports the end of every stopped utterance, as iOS does after stop(). */
  finishStoppedUtterances(): void {
    for (const utterance of this.utterances) {
      if (utterance.signal.aborted) utterance.settle()
    }
  }

  reportWord(word: string): void {
    const { text, onProgress } = this.utterances[this.utterances.length - 1]
    const start = text.indexOf(word)
    onProgress?.({ start, end: start + word.length })
  }
}
