import type { AudioSession, AudioSessionEvent } from '@/services/AudioSession'
import { installNativeModules } from '../../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../../test/native/nativeRuntime'
import { flushPromises } from '../../../../test/support/flushPromises'

const NOW_PLAYING = { title: 'Negligence', subtitle: 'Torts', isPlaying: true }

async function createFixture(platformName: PlatformName) {
  const { audioApi } = await installNativeModules(platformName)
  const session: AudioSession = jest
    .requireActual('./createNativeAudioSession')
    .createNativeAudioSession()
  const events: AudioSessionEvent[] = []
  const unsubscribe = session.subscribe((event) => events.push(event))

  async function startDelay(delaySec: number) {
    await session.activateSession()
    const abortController = new AbortController()
    const onResolved = jest.fn()
    void session.waitForDelay(delaySec, abortController.signal).then(onResolved)
    return { abortController, onResolved }
  }

  async function renderAudio(durationSec: number) {
    audioApi.context.renderAudio(durationSec)
    await flushPromises()
  }

  return { audioApi, session, events, unsubscribe, startDelay, renderAudio }
}

// JS timers are frozen, as on a locked Android phone.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] })

describe.each(PLATFORM_NAMES)('audio session on %s', (platformName) => {
  it('requests no audio focus before the first activation', async () => {
    const { audioApi } = await createFixture(platformName)

    expect(audioApi.focusRequestCount).toBe(0)
  })

  it('requests audio focus on each activation', async () => {
    const { audioApi, session } = await createFixture(platformName)

    await session.activateSession()
    await session.suspendSession()
    await session.activateSession()

    expect(audioApi.focusRequestCount).toBe(2)
  })

  it('advances the clock only while active', async () => {
    const { session, renderAudio } = await createFixture(platformName)

    await session.activateSession()
    await renderAudio(2)
    await session.suspendSession()
    await renderAudio(3)

    expect(session.getClockSec()).toBe(2)
  })

  it('applies calls in order when the caller does not await them', async () => {
    const { audioApi, session } = await createFixture(platformName)

    await Promise.all([session.activateSession(), session.suspendSession()])

    expect(audioApi.context.state).toBe('suspended')
  })

  it.each([
    [4.9, 0],
    [5, 1],
  ])(
    'after %d s of audio, has resolved a 5 s delay %d times',
    async (durationSec, expectedCount) => {
      const { startDelay, renderAudio } = await createFixture(platformName)
      const { onResolved } = await startDelay(5)

      await renderAudio(durationSec)

      expect(onResolved).toHaveBeenCalledTimes(expectedCount)
    }
  )

  it('outputs silence during a delay', async () => {
    const { audioApi, startDelay } = await createFixture(platformName)

    await startDelay(5)

    expect(audioApi.context.sources).toMatchObject([{ offset: { value: 0 } }])
  })

  it('resolves a zero delay without the audio thread', async () => {
    const { startDelay } = await createFixture(platformName)

    const { onResolved } = await startDelay(0)
    await flushPromises()

    expect(onResolved).toHaveBeenCalledTimes(1)
  })

  it('resolves a delay at once on abort', async () => {
    const { startDelay } = await createFixture(platformName)
    const { abortController, onResolved } = await startDelay(5)

    abortController.abort()
    await flushPromises()

    expect(onResolved).toHaveBeenCalledTimes(1)
  })

  it('shows the metadata and the playback state', async () => {
    const { audioApi, session } = await createFixture(platformName)

    await session.setNowPlaying({ ...NOW_PLAYING, isPlaying: false })

    expect(audioApi.notification).toEqual({
      title: 'Negligence',
      artist: 'Torts',
      state: 'paused',
      speed: 0,
    })
  })

  it('offers four controls, also in a second session', async () => {
    const { audioApi, session } = await createFixture(platformName)
    await session.setNowPlaying(NOW_PLAYING)
    await session.deactivateSession()

    await session.setNowPlaying(NOW_PLAYING)

    expect([...audioApi.controls]).toEqual([
      'play',
      'pause',
      'previousTrack',
      'nextTrack',
    ])
  })

  it('keeps the controls and the focus while suspended', async () => {
    const { audioApi, session } = await createFixture(platformName)
    await session.activateSession()
    await session.setNowPlaying(NOW_PLAYING)

    await session.suspendSession()

    expect(audioApi).toMatchObject({
      hasFocus: true,
      notification: { title: 'Negligence' },
    })
  })

  it('releases the controls, the focus and the stream on deactivation', async () => {
    const { audioApi, session } = await createFixture(platformName)
    await session.activateSession()
    await session.setNowPlaying(NOW_PLAYING)

    await session.deactivateSession()

    expect(audioApi).toMatchObject({
      hasFocus: false,
      notification: null,
      context: { state: 'suspended' },
    })
  })

  it('deactivates a session that never showed its controls', async () => {
    const { audioApi, session } = await createFixture(platformName)
    await session.activateSession()

    await session.deactivateSession()

    expect(audioApi.hasFocus).toBe(false)
  })

  it('reports an interruption and whether to resume after it', async () => {
    const { audioApi, events } = await createFixture(platformName)

    audioApi.emitEvent('interruption', { type: 'began', shouldResume: false })
    audioApi.emitEvent('interruption', { type: 'ended', shouldResume: true })

    expect(events).toEqual([
      { type: 'interruptionBegan' },
      { type: 'interruptionEnded', shouldResume: true },
    ])
  })

  it('reports unplugged headphones and no other route change', async () => {
    const { audioApi, events } = await createFixture(platformName)

    audioApi.emitEvent('routeChange', { reason: 'NewDeviceAvailable' })
    audioApi.emitEvent('routeChange', { reason: 'OldDeviceUnavailable' })

    expect(events).toEqual([{ type: 'outputDisconnected' }])
  })

  it('reports remote commands', async () => {
    const { audioApi, events } = await createFixture(platformName)

    audioApi.emitEvent('playbackNotificationPlay')
    audioApi.emitEvent('playbackNotificationPause')
    audioApi.emitEvent('playbackNotificationNextTrack')
    audioApi.emitEvent('playbackNotificationPreviousTrack')

    expect(events).toEqual([
      { type: 'remoteCommand', command: 'play' },
      { type: 'remoteCommand', command: 'pause' },
      { type: 'remoteCommand', command: 'next' },
      { type: 'remoteCommand', command: 'previous' },
    ])
  })

  it('reports nothing after unsubscribing', async () => {
    const { audioApi, events, unsubscribe } = await createFixture(platformName)

    unsubscribe()
    audioApi.emitEvent('playbackNotificationPlay')

    expect(events).toEqual([])
  })
})

it('reports a request to duck on Android as an interruption', async () => {
  const { audioApi, events } = await createFixture('android')

  audioApi.emitEvent('duck')

  expect(events).toEqual([{ type: 'interruptionBegan' }])
})

describe('the iOS session', () => {
  // The library logs each native error that it parses.
  beforeAll(() => jest.spyOn(console, 'log').mockImplementation())

  it('is configured for spoken audio without mixing', async () => {
    const { audioApi, session } = await createFixture('ios')

    await session.activateSession()

    expect(audioApi.sessionOptions).toEqual({
      category: 'playback',
      mode: 'spokenAudio',
      options: [],
    })
  })

  it('rejects an activation that the system refuses', async () => {
    const { audioApi, session } = await createFixture('ios')
    audioApi.rejectsSessionActivity = true

    await expect(session.activateSession()).rejects.toThrow()
  })

  it('deactivates although the system reports that it is busy', async () => {
    const { audioApi, session } = await createFixture('ios')
    await session.activateSession()
    audioApi.rejectsSessionActivity = true

    await expect(session.deactivateSession()).resolves.toBeUndefined()
  })
})
