import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../../test/support/createPlaybackFixture'

let fixture: PlaybackFixture
const beginCall = () => fixture.emitAudioEvent({ type: 'interruptionBegan' })
const endCall = (shouldResume = true) =>
  fixture.emitAudioEvent({ type: 'interruptionEnded', shouldResume })

beforeEach(async () => {
  fixture = await createPlaybackFixture()
  await fixture.playRow('Damages')
})

describe('a call', () => {
  it('stops speech', async () => {
    await beginCall()

    expect(fixture.speechEngine.audibleUtterances).toEqual([])
  })

  it('keeps the next row from starting when it begins in the delay', async () => {
    await fixture.finishUtterance()

    await beginCall()
    await fixture.runAction(() => fixture.audioSession.advanceClock(60))

    expect(fixture.speechEngine.spokenTexts).toEqual(['Damages'])
  })

  it('resumes on the same row when the system says to', async () => {
    await beginCall()
    await fixture.runAction(() =>
      fixture.speechEngine.finishStoppedUtterances()
    )

    await endCall()

    expect(fixture.speechEngine.spokenTexts).toEqual(['Damages', 'Damages'])
  })

  it('resumes although the position moved during it', async () => {
    await beginCall()
    await fixture.toggleExclusion('Damages')

    await endCall()

    expect(fixture.speechEngine.spokenTexts).toEqual(['Damages', 'Battery'])
  })

  it('stays paused when the system does not say to resume', async () => {
    await beginCall()

    await endCall(false)

    expect(fixture.getStatus()).toBe('paused')
  })

  it('does not resume a pause that the user made before it', async () => {
    await fixture.sendRemoteCommand('pause')

    await beginCall()
    await endCall()

    expect(fixture.getStatus()).toBe('paused')
  })

  it('does not resume when the headphones were unplugged during it', async () => {
    await beginCall()
    await fixture.emitAudioEvent({ type: 'outputDisconnected' })

    await endCall()

    expect(fixture.getStatus()).toBe('paused')
  })
})

it('pauses when the headphones are unplugged', async () => {
  await fixture.emitAudioEvent({ type: 'outputDisconnected' })

  expect(fixture.getStatus()).toBe('paused')
})

describe('a remote command', () => {
  it('to pause does not toggle a pause', async () => {
    await fixture.sendRemoteCommand('pause')
    await fixture.sendRemoteCommand('pause')

    expect(fixture.getStatus()).toBe('paused')
  })

  it('to play does not restart speech', async () => {
    await fixture.sendRemoteCommand('play')

    expect(fixture.speechEngine.utterances).toHaveLength(1)
    expect(fixture.getStatus()).toBe('playing')
  })

  it('to play works two minutes into a pause', async () => {
    await fixture.sendRemoteCommand('pause')
    await jest.advanceTimersByTimeAsync(120_000)

    await fixture.sendRemoteCommand('play')

    expect(fixture.getStatus()).toBe('playing')
  })

  it('to play requests audio focus again', async () => {
    await fixture.sendRemoteCommand('pause')

    await fixture.sendRemoteCommand('play')

    expect(fixture.audioSession.activationCount).toBe(2)
  })

  it.each([
    ['next', 'Battery'],
    ['previous', 'Res ipsa loquitur'],
  ] as const)('for the %s row speaks %s', async (command, expectedText) => {
    await fixture.sendRemoteCommand(command)

    expect(fixture.speechEngine.spokenTexts).toEqual(['Damages', expectedText])
  })
})
