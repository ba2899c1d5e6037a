import type { Outline } from '@/features/outlines/Outline'
import { useFeatures } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'

/** Returns the index of the loaded row, or else the outline's saved position. */
export function useCurrentRowIndex(outline: Outline): number | undefined {
  const { controller } = useFeatures()
  const savedRowIndex = outline.isFinished
    ? undefined
    : (outline.lastRowIndex ?? undefined)

  return useDeferredStore(controller.store, ({ position, status }) =>
    position?.outlineId === outline.id && status !== 'finished'
      ? position.row.index
      : savedRowIndex
  )
}
