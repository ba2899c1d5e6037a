import { COVER_COLORS } from '@/theme/colors'
import type { Outline } from './Outline'

/** Returns the first of the colors that `outlines` use least. */
export function chooseCoverColorIndex(outlines: Outline[]): number {
  const useCounts = COVER_COLORS.map(
    (_, colorIndex) =>
      outlines.filter(({ coverColorIndex }) => coverColorIndex === colorIndex)
        .length
  )
  return useCounts.indexOf(Math.min(...useCounts))
}
