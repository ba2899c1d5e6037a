import { useCallback } from 'react'
import { useFeatures } from '@/features/useFeatures'
import { setRowsCollapsed } from './documentEdits'
import type { Row } from './Row'

type SetCollapsed = (
  selectRows: (rows: Row[]) => Row[],
  isCollapsed: boolean
) => void

export function useSetCollapsed(outlineId: string): SetCollapsed {
  const { library, notices } = useFeatures()
  return useCallback(
    (selectRows, isCollapsed) => {
      library
        .editDocument(outlineId, (document) =>
          setRowsCollapsed(document, selectRows(document.rows), isCollapsed)
        )
        .catch(notices.showSaveFailure)
    },
    [library, notices, outlineId]
  )
}
