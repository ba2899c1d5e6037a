import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import { useFeatures } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'
import type { LoadedPlaybackState } from './PlaybackState'

export type LoadedPlayback = LoadedPlaybackState & { document: OutlineDocument }

/** Returns the playback state with its document, or null when idle. */
export function useLoadedPlayback(): LoadedPlayback | null {
  const { controller, library } = useFeatures()
  const state = useDeferredStore(controller.store, (state) => state)
  const document = useDeferredStore(
    library.store,
    ({ documents }) => state.position && documents[state.position.outlineId]
  )
  return state.position && document ? { ...state, document } : null
}
