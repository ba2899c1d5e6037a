import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../test/support/createPlaybackFixture'
import { TORTS_LINES } from '../../../test/support/outlines'

describe('a 15-minute timer', () => {
  let fixture: PlaybackFixture
  const advanceClock = (durationMin: number) =>
    fixture.runAction(() => fixture.audioSession.advanceClock(durationMin * 60))

  beforeEach(async () => {
    const lines = [
      'Offer',
      '\tIntent is shown. Terms are definite.',
      'Remedies',
    ]
    fixture = await createPlaybackFixture({ lines })
    await fixture.loopSection('Offer')
    await fixture.playUtterances(1)
    fixture.sleepTimer.stopAfterDuration(15)
  })

  it('keeps playing before it expires', async () => {
    await advanceClock(14)

    await fixture.playUtterances(3)

    expect(fixture.getStatus()).toBe('playing')
  })

  it('finishes the row and then pauses, also in a loop', async () => {
    await advanceClock(15)

    await fixture.playUtterances(3)

    expect(fixture.speechEngine.spokenTexts.at(-1)).toBe('Terms are definite.')
    expect(fixture.getStatus()).toBe('paused')
  })

  it('does not stop playback a second time', async () => {
    await advanceClock(15)
    await fixture.playUtterances(2)

    await fixture.sendRemoteCommand('play')
    await fixture.playUtterances(3)

    expect(fixture.getStatus()).toBe('playing')
  })

  it('turns off when the outline finishes', async () => {
    await fixture.playRow('Remedies')

    await fixture.finishUtterance()

    expect(fixture.sleepTimer.store.getState()).toEqual({ mode: 'off' })
  })
})

describe('an end-of-section timer', () => {
  async function startTimerAt(text: string, lines = TORTS_LINES) {
    const fixture = await createPlaybackFixture({ lines })
    await fixture.playRow(text)
    const { document, row } = fixture.controller.findCursor()!
    fixture.sleepTimer.stopAfterSection(document.rows, row)
    return fixture
  }

  it('pauses on the first row after the section', async () => {
    const fixture = await startTimerAt('Custom')

    await fixture.playUtterances(5)

    expect(fixture.speechEngine.spokenTexts).toEqual([
      'Custom',
      'Res ipsa loquitur',
    ])
    expect(fixture.getCurrentText()).toBe('Damages')
  })

  it('pauses a loop before it restarts', async () => {
    const fixture = await startTimerAt('Battery')
    await fixture.loopSection('Battery')

    await fixture.playUtterances(2)

    expect(fixture.getStatus()).toBe('paused')
  })

  it('follows a jump to another section', async () => {
    const fixture = await startTimerAt('Duty')
    await fixture.playRow('Custom')

    await fixture.playUtterances(5)

    expect(fixture.speechEngine.spokenTexts.at(-1)).toBe('Res ipsa loquitur')
  })

  it('follows the section when a revision moves it', async () => {
    const fixture = await startTimerAt('Custom')
    await fixture.applyRevision(['Preface', 'Scope', ...TORTS_LINES])

    await fixture.playUtterances(5)

    expect(fixture.speechEngine.spokenTexts.at(-1)).toBe('Res ipsa loquitur')
  })

  it('pauses top-level rows at the next heading', async () => {
    const fixture = await startTimerAt('Preface', [
      'Preface',
      'Scope',
      ...TORTS_LINES,
    ])

    await fixture.playUtterances(5)

    expect(fixture.speechEngine.spokenTexts).toEqual(['Preface', 'Scope'])
  })
})
