import { t } from 'i18next'
import type { ReactNode } from 'react'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import { getBreadcrumb } from '@/features/outlines/breadcrumb'
import { getProgressFraction } from '@/features/outlines/getProgressFraction'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import {
  findPlayableRow,
  findResumeRow,
} from '@/features/playback/playbackOrder'
import { useFeatures } from '@/features/useFeatures'
import { PlayerBar } from '@/screens/shared/PlayerBar'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'

type ResumeBarProps = { document: OutlineDocument }

/** Stands in for the mini player until this outline starts playing. */
export function ResumeBar({ document }: ResumeBarProps): ReactNode {
  const { listening } = useFeatures()
  const row = findResumeRow(document)

  function getTexts(): { title: string; caption: string } {
    if (!row) {
      return {
        title: t('outline.allExcluded'),
        caption: t('outline.allExcludedHint'),
      }
    }
    if (row === findPlayableRow(document, 0)) {
      return { title: t('outline.start'), caption: t('outline.startHint') }
    }
    return {
      title: t('outline.resume', { number: row.index + 1 }),
      caption: getBreadcrumb(document.rows, row) || row.text,
    }
  }

  function handlePress(): void {
    if (row) listening.playRow(document, row)
    else listening.includeAllRows(document)
  }

  const { title, caption } = getTexts()
  return (
    <PlayerBar
      title={title}
      caption={{ text: caption }}
      progressFraction={getProgressFraction(document.outline)}
      pressLabel={title}
      onPress={handlePress}
    >
      <PlayPauseButton
        size={MIN_TOUCH_SIZE}
        isPlaying={false}
        isDisabled={!row}
        onPress={handlePress}
      />
    </PlayerBar>
  )
}
