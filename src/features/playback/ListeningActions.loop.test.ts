import { getLoopSection } from '@/features/outlines/OutlineDocument'
import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../test/support/createPlaybackFixture'

describe('a looped section', () => {
  let fixture: PlaybackFixture
  const getLoopText = () => getLoopSection(fixture.getDocument())?.text

  beforeEach(async () => {
    fixture = await createPlaybackFixture({
      lines: ['Formation', '\tOffer', '\t\tIntent', '\t\tTerms', 'Remedies'],
    })
    await fixture.loopSection('Offer')
  })

  it('plays from the section row', () => {
    expect(fixture.speechEngine.spokenTexts).toEqual(['Offer'])
  })

  it('restarts after its last playable row', async () => {
    await fixture.toggleExclusion('Terms')

    await fixture.playUtterances(2)

    expect(fixture.speechEngine.spokenTexts).toEqual([
      'Offer',
      'Intent',
      'Offer',
    ])
  })

  it('wraps "next" from its last row', async () => {
    await fixture.playRow('Terms')

    await fixture.sendRemoteCommand('next')

    expect(fixture.getCurrentText()).toBe('Offer')
  })

  it('wraps "previous" from its first row', async () => {
    await fixture.sendRemoteCommand('previous')

    expect(fixture.getCurrentText()).toBe('Terms')
  })

  it.each(['playRow', 'jumpToRow'] as const)(
    'is entered again after %s to an earlier row',
    async (actionName) => {
      await fixture[actionName]('Formation')

      await fixture.playUtterances(4)

      expect(fixture.speechEngine.spokenTexts.slice(1)).toEqual([
        'Formation',
        'Offer',
        'Intent',
        'Terms',
        'Offer',
      ])
    }
  )

  it.each(['playRow', 'jumpToRow'] as const)(
    'is cleared by %s to a later row',
    async (actionName) => {
      await fixture[actionName]('Remedies')

      expect(getLoopText()).toBeUndefined()
      expect(fixture.getCurrentText()).toBe('Remedies')
    }
  )

  it('plays again on Undo after a later row cleared it', async () => {
    await fixture.playRow('Remedies')

    await fixture.pressNoticeAction()

    expect(getLoopText()).toBe('Offer')
    expect(fixture.getCurrentText()).toBe('Offer')
  })

  it.each(['Offer', 'Formation'])('ends when %s is excluded', async (text) => {
    await fixture.toggleExclusion(text)

    expect(getLoopText()).toBeUndefined()
  })

  it('returns on Undo of the exclusion that ended it', async () => {
    await fixture.toggleExclusion('Formation')

    await fixture.pressNoticeAction()

    expect(getLoopText()).toBe('Offer')
  })

  it('is replaced by the next loop', async () => {
    await fixture.loopSection('Formation')

    expect(getLoopText()).toBe('Formation')
  })

  it('lets playback continue past it once cleared', async () => {
    await fixture.runAction(() =>
      fixture.listening.clearLoop(fixture.getDocument())
    )

    await fixture.playUtterances(3)

    expect(fixture.getCurrentText()).toBe('Remedies')
  })
})
