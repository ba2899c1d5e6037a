import { createPlaybackFixture } from '../../../test/support/createPlaybackFixture'

const LINES = [
  'Duty: D owes care',
  'Elements',
  '\tIntent',
  '\tContact',
  'Class at 5:30',
]

async function startQuizAt(text: string) {
  const fixture = await createPlaybackFixture({
    lines: LINES,
    isQuizEnabled: true,
  })
  await fixture.playRow(text)
  await fixture.finishUtterance()
  return fixture
}

it('speaks the prompt and then waits for the thinking time', async () => {
  const { audioSession, speechEngine } = await startQuizAt(LINES[0])

  expect(speechEngine.spokenTexts).toEqual(['Duty:'])
  expect(audioSession.requestedDelaysSec).toEqual([4])
})

it('speaks the answer after the thinking time on the audio clock', async () => {
  const fixture = await startQuizAt(LINES[0])

  await fixture.runAction(() => fixture.audioSession.advanceClock(4))

  expect(fixture.speechEngine.spokenTexts).toEqual([
    'Duty:',
    'defendant owes care',
  ])
})

it('speaks the answer on the headset’s next button', async () => {
  const fixture = await startQuizAt(LINES[0])

  await fixture.sendRemoteCommand('next')

  expect(fixture.speechEngine.spokenTexts).toEqual([
    'Duty:',
    'defendant owes care',
  ])
})

it('ends the wait on "next" after an exclusion removed the question', async () => {
  const fixture = await startQuizAt('Elements')
  await fixture.toggleExclusion('Intent')

  await fixture.sendRemoteCommand('next')

  expect(fixture.speechEngine.spokenTexts.at(-1)).toBe('Contact')
})

it('withholds the answer when a call ends during the wait', async () => {
  const fixture = await startQuizAt(LINES[0])

  await fixture.emitAudioEvent({ type: 'interruptionBegan' })
  await fixture.emitAudioEvent({
    type: 'interruptionEnded',
    shouldResume: true,
  })

  expect(fixture.speechEngine.spokenTexts).toEqual(['Duty:'])
})

it('plays a row without a question normally', async () => {
  const { speechEngine } = await startQuizAt('Class at 5:30')

  expect(speechEngine.spokenTexts).toEqual(['Class at 5:30'])
})

it('restarts the row without a wait when it is switched off', async () => {
  const fixture = await startQuizAt(LINES[0])

  await fixture.runAction(() =>
    fixture.settings.updateState({ isQuizEnabled: false })
  )

  expect(fixture.speechEngine.spokenTexts.at(-1)).toBe(
    'Duty: defendant owes care'
  )
})

describe('a looped list', () => {
  async function playLoopOnce() {
    const fixture = await createPlaybackFixture({
      lines: LINES,
      isQuizEnabled: true,
      thinkingSec: 9,
    })
    await fixture.loopSection('Elements')
    await fixture.playUtterances(3)
    return fixture
  }

  it('is asked again on each iteration', async () => {
    const { speechEngine } = await playLoopOnce()

    expect(speechEngine.spokenTexts).toEqual([
      'Elements. 2 items',
      'Intent',
      'Contact',
      'Elements. 2 items',
    ])
  })

  it('has the thinking time in place of the heading’s delay', async () => {
    const { audioSession } = await playLoopOnce()

    expect(audioSession.requestedDelaysSec).toEqual([9, 0.8, 0.8])
  })
})
