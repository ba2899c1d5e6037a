import type { Device } from '@/services/Device'
import type { SpeechEngine, Voice } from '@/services/SpeechEngine'
import { chooseVoiceId } from './chooseVoiceId'
import { rankVoices } from './rankVoices'

/** Caches the installed voices, so that an utterance need not list them. */
export class VoiceCatalog {
  private rankedVoices: Voice[] | null = null

  constructor(
    private readonly speechEngine: SpeechEngine,
    private readonly device: Device
  ) {}

  async loadVoices(): Promise<Voice[]> {
    const voices = await this.speechEngine.getVoices()
    this.rankedVoices = rankVoices(voices, this.device.getLocale())
    return this.rankedVoices
  }

  clearCache(): void {
    this.rankedVoices = null
  }

  async resolveVoiceId(chosenVoiceId: string | null): Promise<string | null> {
    // An engine that cannot list its voices may still speak.
    const voices =
      this.rankedVoices ?? (await this.loadVoices().catch(() => []))
    return chooseVoiceId(voices, chosenVoiceId)
  }
}
