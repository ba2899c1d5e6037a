import { fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import type { FakeServices } from '../fakes/createFakeServices'
import { FakeTutorialsServer } from '../fakes/FakeTutorialsServer'
import { renderApp, restartApp } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import { pressButtons, runAndSettle } from '../support/userActions'

const OFFLINE_MESSAGE = 'Tutorials need a connection'

let server: FakeTutorialsServer
let services: FakeServices

beforeEach(async () => {
  server = new FakeTutorialsServer()
  services = await renderApp({ outlines: { Torts: ['Duty', 'Breach'] } })
  server.attachClient(services.apiClient)
})

function emitVideoEvent(eventName: string, nativeEvent: object = {}) {
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('tutorial-video'), eventName, { nativeEvent })
  )
}

describe('the list', () => {
  it('shows each title with its duration', async () => {
    await pressButtons('Tutorials')

    expect(getButton('Getting started')).toHaveTextContent(/3:05/)
  })

  it('has its own state when it is empty', async () => {
    server.tutorials = []

    await pressButtons('Tutorials')

    expect(screen.getByText('No tutorials yet')).toBeVisible()
  })

  it('reloads when it is pulled down', async () => {
    await pressButtons('Tutorials')
    server.tutorials = [{ ...server.tutorials[0], title: 'Quiz me' }]

    await runAndSettle(() =>
      fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
    )

    expect(screen.getByText('Quiz me')).toBeVisible()
  })
})

describe('a server that does not answer', () => {
  beforeEach(async () => {
    server.failure = 'timeout'
    await pressButtons('Tutorials')
  })

  it('leaves the skeleton in place for 9 s', async () => {
    await runAndSettle(() => jest.advanceTimersByTime(9000))

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  })

  it('is reported after 10 s', async () => {
    await runAndSettle(() => jest.advanceTimersByTime(10_000))

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible()
  })
})

describe('a failed request', () => {
  it.each(['serverError', 'htmlPage'] as const)(
    'with %s keeps the list from before a restart',
    async (failure) => {
      await pressButtons('Tutorials')
      server.attachClient((await restartApp(services)).apiClient)
      server.failure = failure

      await pressButtons('Tutorials')

      expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible()
      expect(screen.getByText('Getting started')).toBeVisible()
    }
  )

  it('can be tried again', async () => {
    server.failure = 'serverError'
    await pressButtons('Tutorials')
    server.failure = null

    await pressButtons('Try again')

    expect(screen.getByText('Getting started')).toBeVisible()
  })

  it('is repeated when the phone is back online', async () => {
    server.failure = 'serverError'
    await runAndSettle(() => services.networkMonitor.setOnline(false))
    await pressButtons('Tutorials')
    server.failure = null

    await runAndSettle(() => services.networkMonitor.setOnline(true))

    expect(screen.getByText('Getting started')).toBeVisible()
  })
})

describe('the video player', () => {
  beforeEach(() => pressButtons('Tutorials', 'Getting started'))

  it('plays the address from the list, with controls', () => {
    expect(screen.getByTestId('tutorial-video').props).toMatchObject({
      src: { uri: 'https://api.example/media/t1.mp4' },
      controls: true,
    })
  })

  it('hides the spinner once the video has loaded', async () => {
    await emitVideoEvent('videoLoad')

    expect(screen.queryByLabelText('Loading')).toBeNull()
  })

  it('shows the spinner while the video buffers', async () => {
    await emitVideoEvent('videoLoad')

    await emitVideoEvent('videoBuffer', { isBuffering: true })

    expect(screen.getByLabelText('Loading')).toBeVisible()
  })

  it('reports a video that does not play', async () => {
    await emitVideoEvent('videoError')

    expect(screen.getByText('This video won’t play')).toBeVisible()
  })

  it('loads the video again on a retry', async () => {
    await emitVideoEvent('videoError')

    await pressButtons('Try again')

    expect(screen.getByTestId('tutorial-video')).toBeOnTheScreen()
  })
})

describe('opening a video while an outline plays', () => {
  beforeEach(() =>
    pressButtons('Torts', 'Duty', 'Back', 'Tutorials', 'Getting started')
  )

  it('pauses the speech and its audio session', () => {
    expect(services.speechEngine.audibleUtterances).toEqual([])
    expect(services.audioSession.isActive).toBe(false)
  })

  it('ignores the play button of a headset', async () => {
    await runAndSettle(() => services.audioSession.sendRemoteCommand('play'))

    expect(services.speechEngine.spokenTexts).toEqual(['Duty'])
  })

  it('lets the speech resume after the video is closed', async () => {
    await pressButtons('Close', 'Back', 'Play')

    expect(services.speechEngine.audibleUtterances).toMatchObject([
      { text: 'Duty' },
    ])
  })
})
