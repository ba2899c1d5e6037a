import { useFeatures } from '@/features/useFeatures'
import { useIsForeground } from '@/screens/shared/useIsForeground'
import type { TextRange } from '@/utils/TextRange'
import { useDeferredStore } from '@/utils/useDeferredStore'

/**
 * Returns null in the background, where Android would queue a view update for
 * each word and apply them all on returning.
 */
export function useSpokenWordRange(): TextRange | null {
  const isForeground = useIsForeground()
  return useDeferredStore(useFeatures().stepPlayer.store, ({ wordRange }) =>
    isForeground ? wordRange : null
  )
}
