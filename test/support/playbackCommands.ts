import fc from 'fast-check'
import type { Row } from '@/features/outlines/Row'
import type { PlaybackFixture } from './createPlaybackFixture'
import { flushPromises } from './flushPromises'
import { createRevision, TORTS_LINES } from './outlines'

/** Rewords one line and, for every other `row`, shifts all indexes. */
function reviseOutline({ library, outlineId }: PlaybackFixture, row: Row) {
  const lines = TORTS_LINES.map((line, index) =>
    index === row.index ? `${line} revised` : line
  )
  if (row.index % 2 === 1) lines.unshift('Preface')
  // A full disk rejects the revision.
  library.applyRevision(outlineId, createRevision(lines)).catch(() => {})
}

const ACTIONS = {
  tap: ({ listening, getDocument }, row) =>
    listening.playRow(getDocument(), row),
  toggleExclusion: ({ listening, getDocument }, row) =>
    listening.toggleExclusion(getDocument(), row),
  includeAll: ({ listening, getDocument }) =>
    listening.includeAllRows(getDocument()),
  loop: ({ listening, getDocument }, row) =>
    listening.loopSection(getDocument(), row),
  clearLoop: ({ listening, getDocument }) => listening.clearLoop(getDocument()),
  pressNoticeAction: ({ getNotice }) => getNotice()?.action?.onPress(),
  pause: ({ controller }) => controller.pausePlayback(),
  resume: ({ controller }) => controller.resumePlayback(),
  next: ({ controller }) => controller.skipForward(),
  previous: ({ controller }) => controller.skipBackward(),
  beginInterruption: ({ audioSession }) =>
    audioSession.emitEvent({ type: 'interruptionBegan' }),
  endInterruption: ({ audioSession }) =>
    audioSession.emitEvent({ type: 'interruptionEnded', shouldResume: true }),
  finishDelay: ({ audioSession }) => audioSession.finishDelay(),
  finishUtterance: ({ speechEngine }) => speechEngine.finishUtterance(),
  finishStoppedUtterances: ({ speechEngine }) =>
    speechEngine.finishStoppedUtterances(),
  failUtterance: ({ speechEngine }) => speechEngine.failUtterance(),
  reviseOutline,
  toggleFullDisk: ({ services: { database } }) => {
    database.isDiskFull = !database.isDiskFull
  },
} satisfies Record<string, (fixture: PlaybackFixture, row: Row) => void>

type ActionName = keyof typeof ACTIONS

type Command = {
  actionName: ActionName
  rowIndex: number
  /** The microtasks that run before the next command; null runs them all. */
  microtaskCount: number | null
}

export const commandsArbitrary: fc.Arbitrary<Command[]> = fc.array(
  fc.record({
    actionName: fc.oneof(
      {
        weight: 3,
        arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
      },
      // These keep playback advancing between the other commands.
      fc.constantFrom<ActionName>('tap', 'finishUtterance', 'finishDelay')
    ),
    rowIndex: fc.nat(TORTS_LINES.length - 1),
    microtaskCount: fc.option(fc.nat(8), { freq: 2 }),
  }),
  { maxLength: 60, size: 'max' }
)

export async function runCommands(
  fixture: PlaybackFixture,
  commands: Command[]
): Promise<void> {
  for (const { actionName, rowIndex, microtaskCount } of commands) {
    ACTIONS[actionName](fixture, fixture.getDocument().rows[rowIndex])
    if (microtaskCount === null) await flushPromises()
    for (let index = 0; index < (microtaskCount ?? 0); index += 1) {
      await Promise.resolve()
    }
  }
  await flushPromises()
}
