import { useSettings } from '@/features/settings/useSettings'
import type { LoadedPlayback } from '../useLoadedPlayback'
import { findQuizQuestion, type QuizQuestion } from './findQuizQuestion'

/** Returns the current row's question while its answer must stay hidden. */
export function useUnansweredQuestion({
  document,
  position: { row, completedStep },
  status,
}: LoadedPlayback): QuizQuestion | null {
  const { isQuizEnabled } = useSettings()
  if (!isQuizEnabled || status === 'finished') return null

  const question = findQuizQuestion(document, row)
  if (!question || !completedStep) return question
  const isAnswered =
    completedStep.type === 'pause' ||
    completedStep.endOffset > question.promptEnd
  return isAnswered ? null : question
}
