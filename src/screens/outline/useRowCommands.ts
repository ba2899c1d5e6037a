import { useCallback } from 'react'
import type { Row } from '@/features/outlines/Row'
import { useSetCollapsed } from '@/features/outlines/useSetCollapsed'
import { useFeatures } from '@/features/useFeatures'
import type { RowCommand } from './components/OutlineRow'

/** Returns one stable handler, so that unchanged rows do not render again. */
export function useRowCommands(
  outlineId: string,
  onPlay: () => void,
  onOpenMenu: (row: Row) => void
): (command: RowCommand, row: Row) => void {
  const { library, listening } = useFeatures()
  const setCollapsed = useSetCollapsed(outlineId)

  return useCallback(
    (command, row) => {
      const document = library.findOpenDocument(outlineId)
      if (!document) return

      switch (command) {
        case 'play':
          onPlay()
          return listening.playRow(document, row)
        case 'loop':
          onPlay()
          return listening.loopSection(document, row)
        case 'toggleExclusion':
          return listening.toggleExclusion(document, row)
        case 'toggleCollapse':
          return setCollapsed(() => [row], !row.isCollapsed)
        case 'openMenu':
          return onOpenMenu(row)
      }
    },
    [library, listening, onOpenMenu, onPlay, outlineId, setCollapsed]
  )
}
