import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../test/support/createPlaybackFixture'

describe('the word range', () => {
  let fixture: PlaybackFixture
  const getWordRange = () => fixture.stepPlayer.store.getState().wordRange

  beforeEach(async () => {
    const lines = ['D was careless. Then P sued.', 'Damages']
    fixture = await createPlaybackFixture({ lines })
    await fixture.playRow(lines[0])
  })

  it('maps a word of a later sentence to the original text', async () => {
    await fixture.finishUtterance()

    fixture.speechEngine.reportWord('plaintiff')

    expect(getWordRange()).toEqual({ start: 21, end: 22 })
  })

  it('is cleared when the utterance ends', async () => {
    fixture.speechEngine.reportWord('careless')

    await fixture.finishUtterance()

    expect(getWordRange()).toBeNull()
  })

  it('is cleared before another row is shown', () => {
    fixture.speechEngine.reportWord('careless')

    fixture.controller.skipForward()

    expect(getWordRange()).toBeNull()
  })

  it('ignores progress of a stopped utterance', async () => {
    await fixture.sendRemoteCommand('pause')

    fixture.speechEngine.reportWord('careless')

    expect(getWordRange()).toBeNull()
  })

  it('survives the late finish of a stopped utterance', async () => {
    await fixture.playRow('Damages')
    fixture.speechEngine.reportWord('Damages')

    await fixture.runAction(() =>
      fixture.speechEngine.finishStoppedUtterances()
    )

    expect(getWordRange()).toEqual({ start: 0, end: 7 })
  })
})
