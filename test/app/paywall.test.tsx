import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../fakes/createFakeServices'
import { renderApp } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import {
  pickFile,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../support/userActions'

const QUOTA_BADGE = /^\d of \d outlines$/

async function openPaywall() {
  const services = await renderApp()
  await pressButtons(QUOTA_BADGE)
  return services
}

describe('loading the plans', () => {
  it('shows a skeleton until the store answers', async () => {
    const { billing } = await renderApp()
    jest.spyOn(billing, 'getProducts').mockReturnValue(new Promise(() => {}))

    await pressButtons(QUOTA_BADGE)

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  })

  it.each([
    ['unavailable', 'Subscriptions aren’t available on this device'],
    ['offline', 'Plans need a connection'],
    ['failed', 'The plans wouldn’t load'],
  ] as const)('explains the error %s', async (errorCode, message) => {
    const { billing } = await renderApp()
    billing.errorCode = errorCode

    await pressButtons(QUOTA_BADGE)

    expect(screen.getByText(message)).toBeVisible()
  })

  it('shows the plans after a retry', async () => {
    const { billing } = await renderApp()
    billing.errorCode = 'offline'
    await pressButtons(QUOTA_BADGE)
    billing.errorCode = null

    await pressButtons('Try again')

    expect(screen.getByRole('tab', { name: 'Yearly · save 44%' })).toBeVisible()
  })

  it('marks the current plan', async () => {
    const services = await createFakeServices()
    services.billing.grantTier('five')
    await renderApp({ services })

    await pressButtons(QUOTA_BADGE)

    expect(
      screen.getByRole('radio', { name: /Five outlines/ })
    ).toHaveTextContent(/Current plan/)
  })
})

describe('a purchase', () => {
  it.each([
    [/Monthly/, /Five/, '$2.99 a month', 'app.obiter.five.monthly'],
    [/Yearly/, /Five/, '$19.99 a year', 'app.obiter.five.yearly'],
    [/Monthly/, /Unlimited/, '$4.99 a month', 'app.obiter.unlimited.monthly'],
    [/Yearly/, /Unlimited/, '$32.99 a year', 'app.obiter.unlimited.yearly'],
  ])('of %s %s for %s buys %s', async (period, tier, price, productId) => {
    const { billing } = await openPaywall()

    await pressControl('tab', period)
    await pressControl('radio', tier)
    await pressButtons(`Buy for ${price}`)

    expect(billing.entitlement.productId).toBe(productId)
  })

  it('cannot be started again while the store sheet is open', async () => {
    const { billing } = await openPaywall()
    jest
      .spyOn(billing, 'purchaseProduct')
      .mockReturnValue(new Promise(() => {}))

    await pressButtons(/^Buy/)

    expect(getButton(/^Buy/)).toBeDisabled()
  })

  it.each([
    ['purchased', /^You now have room for five outlines/],
    ['pending', /^Waiting for approval/],
  ] as const)('that is %s says so', async (status, message) => {
    const { billing } = await openPaywall()
    billing.purchaseStatus = status

    await pressButtons(/^Buy/)

    expect(screen.getByText(message)).toBeVisible()
  })

  it('that is cancelled adds no message', async () => {
    const { billing } = await openPaywall()
    billing.purchaseStatus = 'cancelled'
    const textCount = screen.getAllByText(/./).length

    await pressButtons(/^Buy/)

    expect(screen.getAllByText(/./)).toHaveLength(textCount)
  })

  it.each([
    ['unavailable', /^Purchases are turned off/],
    ['offline', /^The store couldn’t be reached/],
    ['failed', /^The purchase didn’t go through/],
  ] as const)('explains the error %s', async (errorCode, message) => {
    const { billing } = await openPaywall()
    billing.errorCode = errorCode

    await pressButtons(/^Buy/)

    expect(screen.getByText(message)).toBeVisible()
  })

  it('that is approved later takes effect on returning to the app', async () => {
    const { billing, device } = await openPaywall()
    billing.purchaseStatus = 'pending'
    await pressButtons(/^Buy/)

    billing.grantTier('five')
    await runAndSettle(() => device.foregroundEvents.emitEvent(true))

    expect(screen.getByText('You’re all set')).toBeVisible()
  })
})

describe('an import that opened the Paywall', () => {
  async function importThirdOutline() {
    const services = await renderApp({
      outlines: { Torts: ['Duty'], Contracts: ['Offer'] },
    })
    await pickFile(services, 'Evidence.txt', 'Hearsay')
    await pressButtons('Save')
    return services
  }

  it('is still in its preview after Close', async () => {
    await importThirdOutline()

    await pressButtons('Close')

    expect(screen.getByText('Evidence.txt')).toBeVisible()
  })

  it.each(['Continue', 'Close'])(
    'is saved after a purchase and %s',
    async (buttonName) => {
      await importThirdOutline()

      await pressButtons(/^Buy/, buttonName)

      expect(getButton('Hearsay')).toBeVisible()
    }
  )

  it('is saved after restoring a purchase', async () => {
    const { billing } = await importThirdOutline()
    billing.grantTier('unlimited')

    await pressButtons('Restore purchases', 'Continue')

    expect(getButton('Hearsay')).toBeVisible()
  })
})

it.each(['Terms of Use', 'Privacy'])('links to the page %s', async (title) => {
  await openPaywall()

  await pressButtons(title)

  expect(screen.getByRole('header', { name: title })).toBeVisible()
})

it('links to the store page that manages the subscription', async () => {
  const { device } = await openPaywall()

  await pressButtons('Manage subscription')

  expect(device.openUrl).toHaveBeenCalledWith(
    'https://store.example/subscriptions'
  )
})
