import {
  createPlaybackFixture,
  type PlaybackFixture,
} from '../../../../test/support/createPlaybackFixture'

let fixture: PlaybackFixture

beforeEach(async () => {
  fixture = await createPlaybackFixture()
  await fixture.playRow('Custom')
})

it('shows the section and the outline title', () => {
  expect(fixture.audioSession.nowPlaying).toEqual({
    title: 'Breach',
    subtitle: 'Torts',
    isPlaying: true,
  })
})

it('keeps the controls while paused', async () => {
  await fixture.sendRemoteCommand('pause')

  expect(fixture.audioSession.nowPlaying?.isPlaying).toBe(false)
})

it('follows a new title', async () => {
  await fixture.library.updateOutline(fixture.outlineId, { title: 'Torts II' })

  expect(fixture.audioSession.nowPlaying?.subtitle).toBe('Torts II')
})
