import type { Voice } from '@/services/SpeechEngine'
import { compareText } from '@/utils/compareText'

export function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0]
}

function getLanguageRank({ language }: Voice, locale: string): number {
  if (language === locale) return 0
  if (getLanguageCode(language) === getLanguageCode(locale)) return 1
  return getLanguageCode(language) === 'en' ? 2 : 3
}

/** Puts the user's language first, and in each language the better voices. */
export function rankVoices(voices: Voice[], locale: string): Voice[] {
  return [...voices].sort(
    (left, right) =>
      getLanguageRank(left, locale) - getLanguageRank(right, locale) ||
      compareText(left.language, right.language) ||
      Number(left.requiresNetwork) - Number(right.requiresNetwork) ||
      Number(right.isEnhanced) - Number(left.isEnhanced) ||
      compareText(left.name ?? left.id, right.name ?? right.id)
  )
}
