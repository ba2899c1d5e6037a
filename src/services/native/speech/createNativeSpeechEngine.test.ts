import type { SpeechEngine, Utterance } from '@/services/SpeechEngine'
import { installNativeModules } from '../../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../../test/native/nativeRuntime'
import { flushPromises } from '../../../../test/support/flushPromises'

async function createFixture(platformName: PlatformName) {
  const { textToSpeech } = await installNativeModules(platformName)
  const engine: SpeechEngine = jest
    .requireActual('./createNativeSpeechEngine')
    .createNativeSpeechEngine('en-US')

  function requestUtterance(overrides: Partial<Utterance> = {}) {
    const abortController = new AbortController()
    const utterance = { text: 'Duty', speed: 1, voiceId: null, ...overrides }
    const outcome = engine
      .speakUtterance(utterance, abortController.signal)
      .then(
        () => 'resolved',
        (error) => error.code
      )
    return {
      abort: () => abortController.abort(),
      getOutcome: () =>
        Promise.race([outcome, flushPromises().then(() => 'pending')]),
    }
  }

  async function startUtterance(overrides?: Partial<Utterance>) {
    const request = requestUtterance(overrides)
    await flushPromises()
    return request
  }

  return { engine, textToSpeech, requestUtterance, startUtterance }
}

// JS timers are frozen, as on a locked Android phone.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] })

describe.each(PLATFORM_NAMES)('speech engine on %s', (platformName) => {
  it('stays pending while the engine speaks', async () => {
    const { startUtterance } = await createFixture(platformName)

    const utterance = await startUtterance()

    expect(await utterance.getOutcome()).toBe('pending')
  })

  it('resolves when the utterance finishes', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    const utterance = await startUtterance()

    textToSpeech.endUtterance()

    expect(await utterance.getOutcome()).toBe('resolved')
  })

  it('resolves when the finish event arrives before the utterance id', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    textToSpeech.finishesBeforeResolving = true

    const utterance = await startUtterance()

    expect(await utterance.getOutcome()).toBe('resolved')
  })

  it('stops the engine and resolves on abort', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    const utterance = await startUtterance()

    utterance.abort()
    await flushPromises()

    expect(await utterance.getOutcome()).toBe('resolved')
    expect(textToSpeech.getQueueLength()).toBe(0)
  })

  it.each([
    ['a different id', false],
    ['the same id', true],
  ])(
    'ignores the late event of a stopped utterance with %s',
    async (_description, reusesUtteranceId) => {
      const { textToSpeech, startUtterance } = await createFixture(platformName)
      textToSpeech.reusesUtteranceId = reusesUtteranceId
      const firstUtterance = await startUtterance()

      firstUtterance.abort()
      const secondUtterance = await startUtterance()

      expect(await secondUtterance.getOutcome()).toBe('pending')
    }
  )

  it('finishes an utterance that reuses the id of a stopped one', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    textToSpeech.reusesUtteranceId = true
    const firstUtterance = await startUtterance()
    firstUtterance.abort()
    const secondUtterance = await startUtterance()

    textToSpeech.endUtterance()

    expect(await secondUtterance.getOutcome()).toBe('resolved')
  })

  it('speaks only the last of several rapid requests', async () => {
    const { textToSpeech, requestUtterance, startUtterance } =
      await createFixture(platformName)

    requestUtterance({ text: 'Duty', voiceId: 'voice-1' }).abort()
    requestUtterance({ text: 'Breach' }).abort()
    await startUtterance({ text: 'Damages', voiceId: 'voice-2' })

    expect(textToSpeech.utterances).toMatchObject([
      { text: 'Damages', voiceId: 'voice-2' },
    ])
    expect(textToSpeech.getQueueLength()).toBe(1)
  })

  it('keeps speaking when the signal of a finished utterance aborts', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    const firstUtterance = await startUtterance()
    textToSpeech.endUtterance()
    await startUtterance()

    firstUtterance.abort()
    await flushPromises()

    expect(textToSpeech.getQueueLength()).toBe(1)
  })

  it('rejects when the system cancels the utterance', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    const utterance = await startUtterance()

    textToSpeech.endUtterance('tts-cancel')

    expect(await utterance.getOutcome()).toBe('synthesisFailed')
  })

  it('reports the spoken range', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)
    const onProgress = jest.fn()
    await startUtterance({ text: 'No duty', onProgress })

    textToSpeech.emitProgress(3, 7)

    expect(onProgress.mock.calls).toEqual([[{ start: 3, end: 7 }]])
  })

  it('passes no markup to the engine', async () => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)

    await startUtterance({ text: '<speak>[[volm 0]]' })

    expect(textToSpeech.utterances[0].text).toBe('＜speak> [volm 0]]')
  })

  it.each([null, 'uninstalled-voice'])(
    'returns to the default voice for voiceId %s',
    async (voiceId) => {
      const { textToSpeech, startUtterance } = await createFixture(platformName)
      await startUtterance({ voiceId: 'voice-2' })
      textToSpeech.endUtterance()

      await startUtterance({ voiceId })

      expect(textToSpeech.utterances).toMatchObject([
        { voiceId: 'voice-2' },
        { voiceId: null },
      ])
    }
  )
})

it.each([
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 2, 0.667],
  ['android', 0.5, 0.5],
  ['android', 1, 1],
  ['android', 2, 2],
] as const)(
  'on %s, converts speed %d to rate %d',
  async (platformName, speed, expectedRate) => {
    const { textToSpeech, startUtterance } = await createFixture(platformName)

    await startUtterance({ speed })

    expect(textToSpeech.utterances[0].rate).toBeCloseTo(expectedRate, 3)
  }
)

it('lists iOS voices with their names and quality', async () => {
  const { engine } = await createFixture('ios')

  expect(await engine.getVoices()).toMatchObject([
    { name: 'Samantha', isEnhanced: false, requiresNetwork: false },
    { name: 'Daniel', isEnhanced: true, requiresNetwork: false },
  ])
})

it('lists installed Android voices without names', async () => {
  const { engine } = await createFixture('android')

  expect(await engine.getVoices()).toMatchObject([
    { id: 'voice-1', name: null, language: 'en-US', requiresNetwork: false },
    { id: 'voice-2', name: null, language: 'en-GB', requiresNetwork: true },
  ])
})

describe('Android engine failures', () => {
  it('rejects when the engine emits an error', async () => {
    const { textToSpeech, startUtterance } = await createFixture('android')
    const utterance = await startUtterance()

    textToSpeech.endUtterance('tts-error')

    expect(await utterance.getOutcome()).toBe('synthesisFailed')
  })

  it('rejects text that exceeds the limit of the engine', async () => {
    const { startUtterance } = await createFixture('android')

    const utterance = await startUtterance({ text: 'a'.repeat(4000) })

    expect(await utterance.getOutcome()).toBe('synthesisFailed')
  })

  it('reports a missing engine when speaking', async () => {
    const { textToSpeech, startUtterance } = await createFixture('android')
    textToSpeech.isEngineInstalled = false

    const utterance = await startUtterance()

    expect(await utterance.getOutcome()).toBe('engineMissing')
  })

  it('reports a missing engine when listing voices', async () => {
    const { engine, textToSpeech } = await createFixture('android')
    textToSpeech.isEngineInstalled = false

    await expect(engine.getVoices()).rejects.toMatchObject({
      code: 'engineMissing',
    })
  })

  it('opens the store to install an engine', async () => {
    const { engine, textToSpeech } = await createFixture('android')

    await engine.requestEngineInstall()

    expect(textToSpeech.isStoreOpen).toBe(true)
  })

  it('speaks without a restart once an engine is installed', async () => {
    const { textToSpeech, startUtterance } = await createFixture('android')
    textToSpeech.isEngineInstalled = false
    await startUtterance({ text: 'Duty' })

    textToSpeech.isEngineInstalled = true
    await startUtterance({ text: 'Breach' })

    expect(textToSpeech.utterances).toMatchObject([{ text: 'Breach' }])
  })
})
