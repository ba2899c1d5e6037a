import { flushPromises } from '../support/flushPromises'
import { addSharedFile } from './addSharedFile'
import { installNativeModules } from './installNativeModules'
import {
  getReactNative,
  PLATFORM_NAMES,
  type PlatformName,
} from './nativeRuntime'

const RELEASE_ENTRY = '../../index.js'
const DEBUG_ENTRY = '../../dev/phone'

// With an empty cache, the first test transforms the app and all its libraries.
jest.setTimeout(300_000)

// The library's main entry registers Jest hooks, which a running test cannot do.
jest.mock('@testing-library/react-native', () =>
  jest.requireActual('@testing-library/react-native/pure')
)

function getTestingLibrary(): typeof import('@testing-library/react-native') {
  return jest.requireMock('@testing-library/react-native')
}

/** Starts an entry as the share action does, which opens the import preview. */
async function launchWithSharedFile(
  platformName: PlatformName,
  entryPath: string
) {
  // React Native runs setImmediate as a microtask, so a locked phone keeps it.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
  const doubles = await installNativeModules(platformName)
  doubles.linking.initialUrl = addSharedFile(
    platformName,
    doubles.files.textByPath,
    {
      text: 'Negligence\n\tD owes P a duty\n\tBreach',
    }
  )
  const registerComponent = jest.spyOn(
    getReactNative().AppRegistry,
    'registerComponent'
  )
  const userActions: typeof import('../support/userActions') =
    jest.requireActual('../support/userActions')

  jest.requireActual(entryPath)
  const [, getRootComponent] = registerComponent.mock.lastCall!
  const Root = getRootComponent()
  getTestingLibrary().render(<Root apiUrl="https://api.example.com" />)
  // The first round starts the app, and the second parses the file.
  await userActions.runAndSettle()
  await userActions.runAndSettle()
  return { ...doubles, ...userActions }
}

async function startPlayback(
  platformName: PlatformName,
  entryPath = RELEASE_ENTRY
) {
  const app = await launchWithSharedFile(platformName, entryPath)
  await app.pressButtons('Save', 'D owes P a duty')
  return app
}

async function runWithoutTimers(action: () => void) {
  await getTestingLibrary().act(async () => {
    action()
    await flushPromises()
  })
}

afterEach(() => getTestingLibrary().cleanup())

describe.each(PLATFORM_NAMES)('on %s', (platformName) => {
  it.each([
    ['release', RELEASE_ENTRY],
    ['debug', DEBUG_ENTRY],
  ])(
    'the %s entry imports a shared file and speaks a row',
    async (_entryName, entryPath) => {
      const { textToSpeech } = await startPlayback(platformName, entryPath)

      expect(textToSpeech.utterances).toMatchObject([
        { text: 'defendant owes plaintiff a duty' },
      ])
    }
  )

  it('the release entry hides the splash screen', async () => {
    const { bootSplash } = await launchWithSharedFile(
      platformName,
      RELEASE_ENTRY
    )

    expect(bootSplash.hide).toHaveBeenCalled()
  })

  it('playback crosses the delay while no JS timer fires', async () => {
    const { audioApi, textToSpeech } = await startPlayback(platformName)

    await runWithoutTimers(() => textToSpeech.endUtterance())
    await runWithoutTimers(() => audioApi.context.renderAudio(0.8))

    expect(textToSpeech.utterances.at(-1)?.text).toBe('Breach')
  })

  it('unplugging headphones stops speech and pauses the lock screen', async () => {
    const { audioApi, textToSpeech } = await startPlayback(platformName)

    await runWithoutTimers(() =>
      audioApi.emitEvent('routeChange', { reason: 'OldDeviceUnavailable' })
    )

    expect(textToSpeech.getQueueLength()).toBe(0)
    expect(audioApi.notification).toMatchObject({
      title: 'Negligence',
      artist: 'Torts',
      state: 'paused',
    })
  })
})
