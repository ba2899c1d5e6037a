import { t } from 'i18next'
import type { ReactNode } from 'react'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import { useUnansweredQuestion } from '@/features/playback/quiz/useUnansweredQuestion'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useSettings } from '@/features/settings/useSettings'
import { PlaybackFailureBanner } from '@/screens/shared/PlaybackFailureBanner'
import { QuizPrompt } from './QuizPrompt'
import { SpokenRowText } from './SpokenRowText'
import { UpNext } from './UpNext'

type PlayerContentProps = { playback: LoadedPlayback; hasUpNext: boolean }

export function PlayerContent({
  playback,
  hasUpNext,
}: PlayerContentProps): ReactNode {
  const { isQuizEnabled } = useSettings()
  const question = useUnansweredQuestion(playback)
  const { row } = playback.position

  if (playback.status === 'finished') {
    const hasPlayableRows = playback.document.outline.playableRowCount > 0
    return (
      <ScrollContent>
        {hasPlayableRows ? (
          <StatusMessage
            illustration={<IconBadge icon="check" tone="success" />}
            title={t('player.finished')}
            message={t('player.finishedHint')}
          />
        ) : (
          <StatusMessage
            illustration={<IconBadge icon="strikethrough" />}
            title={t('outline.allExcluded')}
            message={t('player.allExcludedHint')}
          />
        )}
      </ScrollContent>
    )
  }

  return (
    <>
      {playback.status === 'failed' && (
        <PlaybackFailureBanner errorCode={playback.errorCode} />
      )}
      {question ? (
        <QuizPrompt playback={playback} question={question} />
      ) : (
        <SpokenRowText key={row.id} text={row.text} />
      )}
      {/* The next row would give away an answer. */}
      {hasUpNext && !isQuizEnabled && <UpNext playback={playback} />}
    </>
  )
}
