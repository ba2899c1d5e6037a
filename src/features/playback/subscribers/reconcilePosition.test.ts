import { FREE_ENTITLEMENT } from '@/services/Billing'
import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../../test/support/createPlaybackFixture'
import { createRevision } from '../../../../test/support/outlines'

let fixture: PlaybackFixture

beforeEach(async () => {
  fixture = await createPlaybackFixture({
    lines: ['Duty', 'Breach', 'Damages'],
  })
  await fixture.playRow('Breach')
})

describe('a new revision', () => {
  it('does not interrupt a surviving row, and plays on in the new order', async () => {
    await fixture.applyRevision(['Preface', 'Duty', 'Breach', 'Causation'])

    await fixture.playUtterances(1)

    expect(fixture.speechEngine.spokenTexts).toEqual(['Breach', 'Causation'])
  })

  it('moves speech from a removed row to the nearest surviving row', async () => {
    await fixture.applyRevision(['Preface', 'Damages'])

    expect(fixture.speechEngine.spokenTexts).toEqual(['Breach', 'Damages'])
  })

  it('moves a paused position without speaking', async () => {
    await fixture.sendRemoteCommand('pause')

    await fixture.applyRevision(['Preface', 'Damages'])

    expect(fixture.getCurrentText()).toBe('Damages')
    expect(fixture.getStatus()).toBe('paused')
  })
})

describe('deleting the playing outline', () => {
  beforeEach(() =>
    fixture.runAction(() => fixture.library.deleteOutline(fixture.outlineId))
  )

  it('stops speech', () => {
    expect(fixture.speechEngine.audibleUtterances).toEqual([])
  })

  it('removes the lock-screen controls', () => {
    expect(fixture.audioSession.nowPlaying).toBeNull()
  })
})

describe('a downgrade that locks the playing outline', () => {
  beforeEach(async () => {
    const { library, subscription } = fixture
    subscription.store.setState({ tier: 'five' })
    for (const title of ['Contracts', 'Evidence']) {
      const { id } = await library.addOutline(createRevision(['Rule'], title))
      await library.updateOutline(id, { lastPlayedAt: Date.now() + 1 })
    }
    await fixture.runAction(() => subscription.store.setState(FREE_ENTITLEMENT))
  })

  it('stops speech', () => {
    expect(fixture.speechEngine.audibleUtterances).toEqual([])
  })

  it('removes the lock-screen controls', () => {
    expect(fixture.audioSession.nowPlaying).toBeNull()
  })

  it('ignores the headset’s play button', async () => {
    await fixture.sendRemoteCommand('play')

    expect(fixture.getStatus()).toBe('idle')
  })

  it('ignores a tap on one of its rows', async () => {
    await fixture.playRow('Duty')

    expect(fixture.getStatus()).toBe('idle')
  })
})
