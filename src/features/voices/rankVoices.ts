import type { Voice } from '@/services/SpeechEngine'
import { compareText } from '@/utils/compareText'

export function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0]
}

export function findRegionCode(languageTag: string): string | undefined {
  return /-([A-Z]{2})\b/.exec(languageTag)?.[1]
}

// `locale` can have further subtags, as in zh-Hans-CN and en-US-u-hc-h23.
function getLanguageRank({ language }: Voice, locale: string): number {
  if (getLanguageCode(language) === getLanguageCode(locale)) {
    return findRegionCode(language) === findRegionCode(locale) ? 0 : 1
  }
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
