import { t } from 'i18next'
import type { ReactNode } from 'react'
import { shortenHeading } from '@/features/outlines/breadcrumb'
import { getProgressFraction } from '@/features/outlines/getProgressFraction'
import { getLoopSection } from '@/features/outlines/OutlineDocument'
import { getParent } from '@/features/outlines/rowTree'
import { useUnansweredQuestion } from '@/features/playback/quiz/useUnansweredQuestion'
import {
  type LoadedPlayback,
  useLoadedPlayback,
} from '@/features/playback/useLoadedPlayback'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import { NextRowButton } from './NextRowButton'
import { PlaybackFailureBanner } from './PlaybackFailureBanner'
import { PlaybackToggleButton } from './PlaybackToggleButton'
import { type BarCaption, PlayerBar } from './PlayerBar'

type LoadedMiniPlayerProps = { playback: LoadedPlayback }

function getCaption({
  document,
  position,
  status,
}: LoadedPlayback): BarCaption {
  const { outline, rows } = document
  if (outline.playableRowCount === 0) return { text: t('outline.allExcluded') }
  if (status === 'finished') {
    return { text: t('player.finished'), icon: 'check' }
  }

  const loop = getLoopSection(document)
  const section = loop ?? getParent(rows, position.row)
  const rowPosition = t('player.rowPosition', {
    number: position.row.index + 1,
    total: rows.length,
  })
  return {
    text: section?.text ?? outline.title,
    suffix: rowPosition,
    icon: loop ? 'repeat' : undefined,
  }
}

function LoadedMiniPlayer({ playback }: LoadedMiniPlayerProps): ReactNode {
  const navigation = useRootNavigation()
  const question = useUnansweredQuestion(playback)
  const title = playback.position.row.text.slice(0, question?.promptEnd)

  return (
    <PlayerBar
      title={title}
      caption={getCaption(playback)}
      progressFraction={getProgressFraction(playback.document.outline)}
      pressLabel={`${t('player.open')}, ${shortenHeading(title)}`}
      onPress={() => navigation.navigate('Player')}
    >
      <PlaybackToggleButton playback={playback} size={MIN_TOUCH_SIZE} />
      <NextRowButton playback={playback} iconSize={22} />
    </PlayerBar>
  )
}

export function MiniPlayer(): ReactNode {
  const playback = useLoadedPlayback()
  if (!playback) return null
  return (
    <>
      {playback.status === 'failed' && (
        <PlaybackFailureBanner errorCode={playback.errorCode} />
      )}
      <LoadedMiniPlayer playback={playback} />
    </>
  )
}
