import { t } from 'i18next'
import type { AbbreviationExpander } from '@/features/abbreviations/createAbbreviationExpander'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import { findQuizQuestion } from '../quiz/findQuizQuestion'
import { buildSpeechSteps } from './buildSpeechSteps'
import type { PlaybackStep, SpeechStep } from './PlaybackStep'

type RowStepOptions = {
  expandText: AbbreviationExpander
  isQuizEnabled: boolean
  thinkingSec: number
}

function appendItemCount(step: SpeechStep, itemCount: number): SpeechStep {
  const separator = /[.:?!]$/.test(step.text) ? ' ' : '. '
  return {
    ...step,
    text: step.text + separator + t('quiz.itemCount', { count: itemCount }),
    findRowRange: ({ start, end }) =>
      start < step.text.length
        ? step.findRowRange({ start, end: Math.min(end, step.text.length) })
        : null,
  }
}

/** Turns `row` into speech and pauses. The end-of-row delay is not a step. */
export function buildRowSteps(
  document: OutlineDocument,
  row: Row,
  { expandText, isQuizEnabled, thinkingSec }: RowStepOptions
): PlaybackStep[] {
  const question = isQuizEnabled ? findQuizQuestion(document, row) : null
  if (!question) return buildSpeechSteps(expandText(row.text), 0)

  const { promptEnd, itemCount } = question
  const promptText = row.text.slice(0, promptEnd)
  const answerText = row.text.slice(promptEnd).trimStart()
  const answerOffset = row.text.length - answerText.length
  const promptSteps = buildSpeechSteps(expandText(promptText), 0)
  const answerSteps = buildSpeechSteps(expandText(answerText), answerOffset)

  const lastPromptStep = promptSteps.pop()
  if (!lastPromptStep) return answerSteps
  return [
    ...promptSteps,
    itemCount ? appendItemCount(lastPromptStep, itemCount) : lastPromptStep,
    { type: 'pause', endOffset: promptEnd, durationSec: thinkingSec },
    ...answerSteps,
  ]
}
