import { createPlaybackFixture } from '../../../test/support/createPlaybackFixture'
import { createNumberedLines } from '../../../test/support/outlines'

describe('playing rows', () => {
  it('speaks one-word rows and identical neighbors once each', async () => {
    const lines = ['Duty', 'Breach', 'Breach']
    const fixture = await createPlaybackFixture({ lines })

    await fixture.playRow('Duty')
    await fixture.playUtterances(3)

    expect(fixture.speechEngine.spokenTexts).toEqual([
      'Duty',
      'Breach',
      'Breach',
    ])
  })

  it('speaks only the last of ten rapid taps', async () => {
    const fixture = await createPlaybackFixture({
      lines: createNumberedLines(10),
    })
    const document = fixture.getDocument()

    await fixture.runAction(() =>
      document.rows.forEach((row) => fixture.listening.playRow(document, row))
    )

    expect(fixture.speechEngine.spokenTexts).toEqual(['Rule 10'])
  })

  it('ignores a finish event that arrives after a jump', async () => {
    const fixture = await createPlaybackFixture({ delaySec: 0 })
    await fixture.playRow('Duty')
    await fixture.playRow('Custom')

    await fixture.runAction(() =>
      fixture.speechEngine.finishStoppedUtterances()
    )

    expect(fixture.speechEngine.spokenTexts).toEqual(['Duty', 'Custom'])
  })

  it('ignores a finish event that arrives after a pause', async () => {
    const fixture = await createPlaybackFixture({ delaySec: 0 })
    await fixture.playRow('Duty')
    await fixture.sendRemoteCommand('pause')

    await fixture.runAction(() =>
      fixture.speechEngine.finishStoppedUtterances()
    )
    await fixture.sendRemoteCommand('play')

    expect(fixture.speechEngine.spokenTexts).toEqual(['Duty', 'Duty'])
  })

  it('resumes from the start of the interrupted sentence', async () => {
    const lines = ['Duty is owed. Breach is proven. Harm must follow.']
    const fixture = await createPlaybackFixture({ lines })
    await fixture.playRow(lines[0])
    await fixture.finishUtterance()

    await fixture.sendRemoteCommand('pause')
    await fixture.sendRemoteCommand('play')

    expect(fixture.speechEngine.spokenTexts).toEqual([
      'Duty is owed.',
      'Breach is proven.',
      'Breach is proven.',
    ])
  })

  it('applies a new speed from the next utterance', async () => {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Duty')

    await fixture.library.updateOutline(fixture.outlineId, {
      speedOverride: 1.5,
    })
    await fixture.playUtterances(1)

    const speeds = fixture.speechEngine.utterances.map(({ speed }) => speed)
    expect(speeds).toEqual([1, 1.5])
  })

  it('uses the default voice when the chosen one is missing', async () => {
    const fixture = await createPlaybackFixture({ voiceId: 'uninstalled' })

    await fixture.playRow('Duty')

    expect(fixture.speechEngine.utterances[0].voiceId).toBeNull()
  })
})

describe('the end-of-row delay', () => {
  it.each([
    [4.9, ['Negligence']],
    [5, ['Negligence', 'Duty']],
  ])(
    'of 5 s has, after %d s on the audio clock, spoken %j',
    async (elapsedSec, expectedTexts) => {
      const fixture = await createPlaybackFixture({ delaySec: 5 })
      await fixture.playRow('Negligence')
      await fixture.finishUtterance()

      await fixture.runAction(() =>
        fixture.audioSession.advanceClock(elapsedSec)
      )

      expect(fixture.speechEngine.spokenTexts).toEqual(expectedTexts)
    }
  )

  it('adds no wait when it is 0', async () => {
    const fixture = await createPlaybackFixture({ delaySec: 0 })
    await fixture.playRow('Negligence')

    await fixture.finishUtterance()

    expect(fixture.speechEngine.spokenTexts).toEqual(['Negligence', 'Duty'])
  })
})

describe('a row of 10,000 characters', () => {
  async function playLongRow() {
    const lines = ['D hurts P '.repeat(1000).trim(), 'Damages']
    const fixture = await createPlaybackFixture({ lines })
    await fixture.playRow(lines[0])
    while (fixture.speechEngine.audibleUtterances.length > 0) {
      await fixture.finishUtterance()
    }
    return fixture
  }

  it('is spoken completely after expansion', async () => {
    const { speechEngine } = await playLongRow()

    expect(speechEngine.spokenTexts.join(' ')).toBe(
      'defendant hurts plaintiff '.repeat(1000).trim()
    )
  })

  it('reaches the engine in short utterances', async () => {
    const { speechEngine } = await playLongRow()

    const lengths = speechEngine.spokenTexts.map(({ length }) => length)
    expect(Math.max(...lengths)).toBeLessThanOrEqual(400)
  })

  it('has one delay, at its end', async () => {
    const { audioSession } = await playLongRow()

    expect(audioSession.requestedDelaysSec).toEqual([0.8])
  })
})

describe('a row with nothing to pronounce', () => {
  it('never reaches the engine, unlike a lone symbol', async () => {
    const fixture = await createPlaybackFixture({ lines: ['***', '—', 'π'] })

    await fixture.playRow('***')

    expect(fixture.speechEngine.spokenTexts).toEqual(['plaintiff'])
  })

  it('stops a loop that holds no other kind of row', async () => {
    const fixture = await createPlaybackFixture({
      lines: ['***', '\t...', 'Duty'],
    })

    await fixture.loopSection('***')

    expect(fixture.getStatus()).toBe('paused')
  })
})

describe('the end of the outline', () => {
  async function playToEnd() {
    const fixture = await createPlaybackFixture()
    await fixture.playRow('Harmful contact')
    await fixture.finishUtterance()
    return fixture
  }

  it('finishes playback', async () => {
    const fixture = await playToEnd()

    expect(fixture.getStatus()).toBe('finished')
  })

  it('makes Play start again from the top', async () => {
    const fixture = await playToEnd()

    await fixture.sendRemoteCommand('play')

    expect(fixture.speechEngine.spokenTexts).toEqual([
      'Harmful contact',
      'Negligence',
    ])
  })
})

describe('a failure', () => {
  it('of speech pauses on that row', async () => {
    const fixture = await createPlaybackFixture({ delaySec: 0 })
    await fixture.playRow('Duty')

    await fixture.runAction(() => fixture.speechEngine.failUtterance())

    expect(fixture.controller.store.getState()).toMatchObject({
      status: 'failed',
      errorCode: 'synthesisFailed',
      position: { row: { text: 'Duty' } },
    })
  })

  it('to get audio focus speaks nothing', async () => {
    const fixture = await createPlaybackFixture()
    fixture.audioSession.isFocusRefused = true

    await fixture.playRow('Duty')

    expect(fixture.controller.store.getState()).toMatchObject({
      errorCode: 'audioUnavailable',
    })
    expect(fixture.speechEngine.spokenTexts).toEqual([])
  })
})
