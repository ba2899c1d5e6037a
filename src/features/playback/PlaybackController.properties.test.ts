import fc from 'fast-check'
import {
  selectOutlines,
  selectRows,
} from '@/features/outlines/database/outlineQueries'
import { getAncestors } from '@/features/outlines/rowTree'
import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../test/support/createPlaybackFixture'
import { flushPromises } from '../../../test/support/flushPromises'
import {
  commandsArbitrary,
  runCommands,
} from '../../../test/support/playbackCommands'

type Property = (
  fixture: PlaybackFixture,
  runSequence: () => Promise<void>
) => Promise<void>

function assertForAllSequences(property: Property) {
  return fc.assert(
    fc.asyncProperty(
      commandsArbitrary,
      fc.constantFrom(0, 0.8),
      async (commands, delaySec) => {
        const fixture = await createPlaybackFixture({
          delaySec,
          expandAbbreviations: false,
        })
        await property(fixture, () => runCommands(fixture, commands))
        fixture.services.database.connection.close()
      }
    ),
    { seed: 20270109, numRuns: 100 }
  )
}

/** Collects the result of `measure` at the start of each utterance. */
function recordAtEachUtterance<Value>(
  { speechEngine }: PlaybackFixture,
  measure: (text: string) => Value
): Value[] {
  const values: Value[] = []
  const speakUtterance = speechEngine.speakUtterance.bind(speechEngine)
  speechEngine.speakUtterance = (utterance, signal) => {
    values.push(measure(utterance.text))
    return speakUtterance(utterance, signal)
  }
  return values
}

function isTextPlayable(fixture: PlaybackFixture, text: string): boolean {
  const { rows } = fixture.getDocument()
  const row = rows.find((candidate) => candidate.text === text)
  return (
    row !== undefined &&
    ![row, ...getAncestors(rows, row)].some(({ isExcluded }) => isExcluded)
  )
}

describe('any sequence of commands', () => {
  it('never speaks an excluded or removed row', () =>
    assertForAllSequences(async (fixture, runSequence) => {
      const playableFlags = recordAtEachUtterance(fixture, (text) =>
        isTextPlayable(fixture, text)
      )

      await runSequence()

      expect(playableFlags).not.toContain(false)
    }))

  it('never speaks two rows at once', () =>
    assertForAllSequences(async (fixture, runSequence) => {
      const overlapFlags = recordAtEachUtterance(
        fixture,
        () => fixture.speechEngine.audibleUtterances.length > 0
      )

      await runSequence()

      expect(overlapFlags).not.toContain(true)
    }))

  it('never advances on a cancelled utterance', () =>
    assertForAllSequences(async ({ controller, speechEngine }, runSequence) => {
      await runSequence()
      const expectedState = controller.store.getState()

      speechEngine.finishStoppedUtterances()
      await flushPromises()

      expect(controller.store.getState()).toBe(expectedState)
    }))

  it('leaves one utterance or delay while playing, and otherwise none', () =>
    assertForAllSequences(async (fixture, runSequence) => {
      await runSequence()

      const activeCount =
        fixture.speechEngine.audibleUtterances.length +
        fixture.audioSession.pendingDelayCount
      expect(activeCount).toBe(fixture.getStatus() === 'playing' ? 1 : 0)
    }))

  it('leaves the database equal to the open document', () =>
    assertForAllSequences(async (fixture, runSequence) => {
      const { database } = fixture.services

      await runSequence()

      const { outline, rows } = fixture.getDocument()
      expect(await selectOutlines(database)).toEqual([outline])
      expect(await selectRows(database, outline.id)).toEqual(rows)
    }))
})
