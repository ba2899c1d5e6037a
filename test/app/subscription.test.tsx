import { fireEvent, screen } from '@testing-library/react-native'
import {
  createFakeServices,
  restartServices,
} from '../fakes/createFakeServices'
import { flushPromises } from '../support/flushPromises'
import { TORTS_LINES } from '../support/outlines'
import { renderApp } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import { startFeatures } from '../support/startFeatures'
import {
  pressButtons,
  runAndSettle,
  submitTitle,
  typeText,
} from '../support/userActions'

const DAY_MS = 24 * 60 * 60 * 1000

describe('Restore purchases', () => {
  it('activates the plan of the store account', async () => {
    const { billing } = await renderApp()
    billing.grantTier('five')

    await pressButtons('Settings', 'Restore purchases', 'Back')

    expect(screen.getByText('0 of 5 outlines')).toBeVisible()
  })

  it.each([
    [null, /^Nothing to restore/],
    ['offline', /^Restoring purchases needs a connection/],
    ['unavailable', /^Subscriptions aren’t available/],
    ['failed', /^Your purchases couldn’t be restored/],
  ] as const)('with the error %s says %s', async (errorCode, message) => {
    const { billing } = await renderApp()
    billing.errorCode = errorCode

    await pressButtons('Settings', 'Restore purchases')

    expect(screen.getByText(message)).toBeOnTheScreen()
  })
})

describe('returning to the app offline after the plan’s end date', () => {
  async function returnOffline(elapsedDayCount: number) {
    const services = await createFakeServices()
    services.billing.grantTier('five')
    await renderApp({ services })
    services.billing.errorCode = 'offline'
    jest.setSystemTime(
      services.billing.entitlement.expiresAt! + elapsedDayCount * DAY_MS
    )
    await runAndSettle(() => services.device.foregroundEvents.emitEvent(true))
    return services
  }

  it('asks the user to go online during the grace period', async () => {
    await returnOffline(2)

    await pressButtons('Settings')

    expect(screen.getByText('Go online to confirm your renewal')).toBeVisible()
  })

  it('falls to the free tier after the grace period', async () => {
    await returnOffline(4)

    expect(screen.getByText('0 of 2 outlines')).toBeVisible()
  })

  it('confirms the renewal as soon as the phone is online', async () => {
    const { billing, networkMonitor } = await returnOffline(4)
    billing.errorCode = null
    billing.grantTier('five')

    await runAndSettle(() => networkMonitor.setOnline(true))

    expect(screen.getByText('0 of 5 outlines')).toBeVisible()
  })
})

describe('a locked outline', () => {
  /** Plays Torts, then finishes two other outlines, then loses the plan. */
  async function renderWithLockedTorts() {
    const services = await createFakeServices()
    const { billing, speechEngine } = services
    billing.grantTier('five')
    const { library, listening } = await startFeatures(services, {
      Torts: TORTS_LINES,
      Contracts: ['Offer'],
      Evidence: ['Hearsay'],
    })
    for (const { id } of library.getOutlines()) {
      await listening.playOutline(id)
      await flushPromises()
      speechEngine.finishUtterance()
      await flushPromises()
    }
    billing.expireSubscription()
    return renderApp({ services: await restartServices(services) })
  }

  it('is marked in the Library', async () => {
    await renderWithLockedTorts()

    expect(getButton(/Locked · over your plan’s limit/)).toHaveTextContent(
      /Torts/
    )
  })

  it('shows the reason in place of the resume bar', async () => {
    await renderWithLockedTorts()

    await pressButtons('Torts')

    expect(
      screen.getByText(/^Locked. Your plan plays the 2 outlines/)
    ).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull()
  })

  it('does not play from a row', async () => {
    const { speechEngine } = await renderWithLockedTorts()

    await pressButtons('Torts', 'Duty')

    expect(speechEngine.spokenTexts).toEqual([])
  })

  it.each(['Play from here', 'Loop this section'])(
    'disables "%s" in the row menu',
    async (name) => {
      await renderWithLockedTorts()
      await pressButtons('Torts')

      await runAndSettle(() =>
        fireEvent(screen.getByTestId('row-1'), 'longPress')
      )

      expect(getButton(name)).toBeDisabled()
    }
  )

  it('explains why it does not play from a search result', async () => {
    const { speechEngine } = await renderWithLockedTorts()
    await pressButtons('Search all outlines')
    await typeText('Search all outlines', 'Custom')

    await pressButtons('Play from Custom')

    expect(screen.getByText(/^This outline is locked/)).toBeOnTheScreen()
    expect(speechEngine.spokenTexts).toEqual([])
  })

  it('is not offered under Continue listening', async () => {
    await renderWithLockedTorts()

    expect(screen.queryByRole('button', { name: 'Resume Torts' })).toBeNull()
  })

  it('can be renamed', async () => {
    await renderWithLockedTorts()

    await pressButtons('Options for Torts', 'Rename')
    await submitTitle('Torts I')

    expect(getButton('Options for Torts I')).toBeVisible()
  })

  it('can be deleted', async () => {
    await renderWithLockedTorts()

    await pressButtons('Options for Torts', 'Delete', 'Delete')

    expect(screen.getByText('2 of 2 outlines')).toBeVisible()
  })

  it('plays again after a purchase', async () => {
    const { speechEngine } = await renderWithLockedTorts()

    await pressButtons('Torts', 'See plans', /^Buy/, 'Continue', 'Duty')

    expect(speechEngine.spokenTexts).toEqual(['Duty'])
  })
})
