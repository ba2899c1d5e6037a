import { t } from 'i18next'
import type { ReactNode } from 'react'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { getBreadcrumb } from '@/features/outlines/breadcrumb'
import {
  estimateListeningSec,
  getEffectivePace,
} from '@/features/outlines/listeningTime'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import { useSettings } from '@/features/settings/useSettings'
import { useFeatures } from '@/features/useFeatures'
import { formatDuration, joinCaption } from '@/i18n/formatters'
import type { RowCommand } from './OutlineRow'

type RowMenuProps = {
  document: OutlineDocument
  row: Row
  onCommand: (command: RowCommand, row: Row) => void
  onDismiss: () => void
}

export function RowMenu({
  document,
  row,
  onCommand,
  onDismiss,
}: RowMenuProps): ReactNode {
  const { library, listening } = useFeatures()
  const { outline, rows, playableIndex } = document
  const pace = getEffectivePace(outline, useSettings())
  const totals = playableIndex.getTotals(row.index, row.endIndex)
  const isPlayable = playableIndex.isPlayable(row.index)
  const canPlay = isPlayable && !library.isOutlineLocked(outline.id)
  const kind = isSection(row) ? 'section' : 'row'

  const playAction: SheetAction = {
    label: t('outline.playFromHere'),
    icon: 'play',
    isDisabled: !canPlay,
    onPress: () => onCommand('play', row),
  }
  const loopAction: SheetAction =
    outline.loopRowIndex === row.index
      ? {
          label: t('outline.stopLooping'),
          icon: 'repeat',
          onPress: () => listening.clearLoop(document),
        }
      : {
          label: t('outline.loopSection'),
          icon: 'repeat',
          isDisabled: !canPlay,
          onPress: () => onCommand('loop', row),
        }
  const exclusionAction: SheetAction = {
    label: t(
      isPlayable ? `outline.excludeThis.${kind}` : `outline.includeThis.${kind}`
    ),
    icon: isPlayable ? 'strikethrough' : 'undo-2',
    onPress: () => onCommand('toggleExclusion', row),
  }
  const collapseAction: SheetAction = {
    label: t(row.isCollapsed ? 'outline.expand' : 'outline.collapse'),
    icon: row.isCollapsed ? 'chevrons-up-down' : 'chevrons-down-up',
    onPress: () => onCommand('toggleCollapse', row),
  }

  return (
    <ActionSheet
      title={row.text}
      subtitle={joinCaption([
        getBreadcrumb(rows, row) || outline.title,
        kind === 'section' &&
          t('units.rows', { count: row.endIndex - row.index }),
        kind === 'section' &&
          isPlayable &&
          formatDuration(estimateListeningSec(totals, pace)),
      ])}
      actions={
        kind === 'section'
          ? [playAction, loopAction, exclusionAction, collapseAction]
          : [playAction, exclusionAction]
      }
      onDismiss={onDismiss}
    />
  )
}
