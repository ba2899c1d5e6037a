import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import { logError } from '@/utils/logError'
import type { PlaybackController } from '../PlaybackController'

/** Keeps the loaded outline's rows in memory after its screen has closed. */
export function retainLoadedDocument(
  controller: PlaybackController,
  library: OutlineLibrary
): void {
  controller.store.subscribe((state, previous) => {
    const outlineId = state.position?.outlineId
    const previousOutlineId = previous.position?.outlineId
    if (outlineId === previousOutlineId) return

    if (outlineId) library.openDocument(outlineId).catch(logError)
    if (previousOutlineId) library.closeDocument(previousOutlineId)
  })
}
