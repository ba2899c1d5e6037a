import { useEffect, useState } from 'react'
import { useFeatures } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'
import type { OutlineDocument } from './OutlineDocument'

type OpenDocumentResult = {
  document: OutlineDocument | undefined
  hasFailed: boolean
}

/** Keeps the rows of `outlineId` in memory while the component is mounted. */
export function useOpenDocument(outlineId: string): OpenDocumentResult {
  const { library } = useFeatures()
  const [failedOutlineId, setFailedOutlineId] = useState<string | null>(null)
  const document = useDeferredStore(
    library.store,
    (state) => state.documents[outlineId]
  )

  useEffect(() => {
    library.openDocument(outlineId).catch(() => setFailedOutlineId(outlineId))
    return () => library.closeDocument(outlineId)
  }, [library, outlineId])

  return { document, hasFailed: failedOutlineId === outlineId }
}
