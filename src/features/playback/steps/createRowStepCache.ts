import { shallow } from 'zustand/shallow'
import { buildRowSteps } from './buildRowSteps'
import type { PlaybackStep } from './PlaybackStep'

/**
 * Returns a `buildRowSteps` that keeps its last result. Playback asks for the
 * steps after each sentence, and rebuilding a long row would be an audible gap.
 */
export function createRowStepCache(): typeof buildRowSteps {
  let cachedInputs: unknown[] = []
  let cachedSteps: PlaybackStep[] = []

  return (document, row, options) => {
    const inputs = [row, document.playableIndex, ...Object.values(options)]
    if (!shallow(inputs, cachedInputs)) {
      cachedSteps = buildRowSteps(document, row, options)
      cachedInputs = inputs
    }
    return cachedSteps
  }
}
