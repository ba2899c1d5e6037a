import { screen, within } from '@testing-library/react-native'
import * as rowTextModule from '@/screens/shared/RowText'
import { TORTS_LINES } from '../support/outlines'
import {
  openOutline,
  renderApp,
  renderOutline,
  restartApp,
} from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import { listenToUtterances, pressButtons } from '../support/userActions'

const outlines = { Torts: TORTS_LINES }

function ignoreLoggedErrors() {
  jest.spyOn(console, 'error').mockImplementation(() => {})
}

describe('a database that will not open', () => {
  async function startWithUnreadableDatabase() {
    ignoreLoggedErrors()
    const services = await renderApp({ outlines })
    services.database.isUnreadable = true
    return restartApp(services)
  }

  it('replaces the splash screen with an explanation', async () => {
    const { splashScreen } = await startWithUnreadableDatabase()

    expect(screen.getByText('We couldn’t open your library')).toBeVisible()
    expect(splashScreen.hideSplash).toHaveBeenCalled()
  })

  it('is never reset, so a later attempt finds the outlines', async () => {
    const { database } = await startWithUnreadableDatabase()
    await pressButtons('Try again')

    database.isUnreadable = false
    await pressButtons('Try again')

    expect(getButton('Torts')).toBeVisible()
  })
})

it('says when the rows of an outline cannot be read', async () => {
  const { database } = await renderApp({ outlines })
  database.isUnreadable = true

  await openOutline('Torts')

  expect(screen.getByText('We couldn’t open this outline')).toBeVisible()
})

it('plays with default settings when the stored ones are corrupt', async () => {
  const services = await renderApp({ outlines })
  await services.keyValueStorage.setItem('settings.v1', '{"speed":1.')

  const { speechEngine } = await restartApp(services)
  await pressButtons('Torts', 'Duty')

  expect(speechEngine.utterances).toMatchObject([{ text: 'Duty', speed: 1 }])
})

describe('a render error', () => {
  beforeEach(async () => {
    ignoreLoggedErrors()
    const renderRowText = jest
      .spyOn(rowTextModule, 'RowText')
      .mockImplementation(() => {
        throw new Error('Simulated render failure')
      })
    await renderOutline()
    renderRowText.mockRestore()
  })

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible()
  })

  it('returns to the Library on "Try again"', async () => {
    await pressButtons('Try again')

    expect(screen.getByRole('header', { name: 'Library' })).toBeVisible()
  })
})

describe('mounting the React root again during playback', () => {
  async function remountWhilePlaying() {
    const services = await renderOutline()
    await pressButtons('Hand formula')
    screen.unmount()
    await listenToUtterances(services, 1)
    return renderApp({ services })
  }

  it('shows the current position in the mini player', async () => {
    await remountWhilePlaying()

    const miniPlayer = within(getButton(/^Open player/))
    expect(miniPlayer.getByText('Breach')).toBeVisible()
    expect(miniPlayer.getByText('· Row 8 of 12')).toBeVisible()
  })

  it('does not restart speech', async () => {
    const { speechEngine } = await remountWhilePlaying()

    expect(speechEngine.spokenTexts).toEqual(['Hand formula', 'Custom'])
  })
})
