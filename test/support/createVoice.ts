import type { Voice } from '@/services/SpeechEngine'

export function createVoice(id: string, fields: Partial<Voice> = {}): Voice {
  return {
    id,
    name: null,
    language: 'en-US',
    isEnhanced: false,
    requiresNetwork: false,
    ...fields,
  }
}
