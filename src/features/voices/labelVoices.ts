import { t } from 'i18next'
import type { Voice } from '@/services/SpeechEngine'
import { findRegionCode, getLanguageCode } from './rankVoices'

export type LabeledVoice = Voice & { label: string; languageLabel: string }

// Hermes has no Intl.DisplayNames, so the names are in the translation files.
function getLanguageLabel(languageTag: string): string {
  const languageCode = getLanguageCode(languageTag)
  const regionCode = findRegionCode(languageTag)
  const language = t(`languages.${languageCode}`, languageCode)
  if (!regionCode) return language
  return `${language} (${t(`regions.${regionCode}`, regionCode)})`
}

/** Names each voice; those without a name are numbered in their language. */
export function labelVoices(rankedVoices: Voice[]): LabeledVoice[] {
  const voiceCounts = new Map<string, number>()
  return rankedVoices.map((voice) => {
    const number = (voiceCounts.get(voice.language) ?? 0) + 1
    voiceCounts.set(voice.language, number)
    return {
      ...voice,
      label: voice.name ?? t('voices.numberedName', { number }),
      languageLabel: getLanguageLabel(voice.language),
    }
  })
}
