import type { TextVariant } from '@/theme/typography'
import { useIsCompactHeight } from '@/theme/useIsCompactHeight'

const MAX_LARGE_TEXT_LENGTH = 100
const MAX_MEDIUM_TEXT_LENGTH = 180

/** Returns the largest type in which `text` is likely to fit unscrolled. */
export function usePlayerTextVariant(text: string): TextVariant {
  const effectiveLength = text.length * (useIsCompactHeight() ? 1.4 : 1)
  if (effectiveLength <= MAX_LARGE_TEXT_LENGTH) return 'playerLarge'
  return effectiveLength <= MAX_MEDIUM_TEXT_LENGTH
    ? 'playerMedium'
    : 'playerSmall'
}
