import type { PlaybackStep } from './PlaybackStep'

function isAfterStep(step: PlaybackStep, other: PlaybackStep): boolean {
  if (step.endOffset !== other.endOffset) {
    return step.endOffset > other.endOffset
  }
  return step.type === 'pause' && other.type === 'speech'
}

/**
 * Returns the step that follows `completedStep`. Steps are compared by offset
 * and not by index, because a changed setting can rebuild them in mid-row.
 */
export function findNextStep(
  steps: PlaybackStep[],
  completedStep: PlaybackStep | null
): PlaybackStep | null {
  return (
    steps.find((step) => !completedStep || isAfterStep(step, completedStep)) ??
    null
  )
}
