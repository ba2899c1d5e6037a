import { type Entitlement, FREE_ENTITLEMENT } from '@/services/Billing'
import { FakeBilling } from '../../../test/fakes/FakeBilling'
import { FakeKeyValueStorage } from '../../../test/fakes/FakeKeyValueStorage'
import { createDeferred } from '../../../test/support/createDeferred'
import { Subscription } from './Subscription'

const FIVE_MONTHLY_ID = 'app.obiter.five.monthly'
const FIVE_ENTITLEMENT: Entitlement = {
  tier: 'five',
  productId: FIVE_MONTHLY_ID,
  expiresAt: Date.parse('2027-03-01T00:00:00Z'),
}

let billing: FakeBilling
let storage: FakeKeyValueStorage

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-02-01T00:00:00Z') })
  billing = new FakeBilling()
  storage = new FakeKeyValueStorage()
})

async function launchSubscription() {
  const subscription = new Subscription(billing, storage, jest.fn())
  await subscription.loadCachedEntitlement()
  await subscription.refreshEntitlement()
  return subscription
}

describe('a purchase', () => {
  it.each([
    ['purchased', 5],
    ['pending', 2],
    ['cancelled', 2],
  ] as const)(
    'that is %s gives room for %i outlines',
    async (status, outlineLimit) => {
      const subscription = await launchSubscription()
      billing.purchaseStatus = status

      await subscription.purchaseProduct(FIVE_MONTHLY_ID)

      expect(subscription.getOutlineLimit()).toBe(outlineLimit)
    }
  )

  it('stays in force when it cannot be cached', async () => {
    const subscription = await launchSubscription()
    storage.isDiskFull = true

    await subscription.purchaseProduct('app.obiter.unlimited.yearly')

    expect(subscription.getOutlineLimit()).toBe(Infinity)
  })

  it('is not undone by a check that began before it', async () => {
    const subscription = await launchSubscription()
    const check = createDeferred<Entitlement>()
    jest.spyOn(billing, 'getCurrentEntitlement').mockReturnValue(check.promise)
    const refresh = subscription.refreshEntitlement()
    await subscription.purchaseProduct(FIVE_MONTHLY_ID)

    check.resolve(FREE_ENTITLEMENT)
    await refresh

    expect(subscription.getOutlineLimit()).toBe(5)
  })
})

describe.each([
  ['at the end of the grace period', '2027-03-04T00:00:00.000Z', 5],
  ['just after the grace period', '2027-03-04T00:00:00.001Z', 2],
])('a failed check %s', (_, now, outlineLimit) => {
  async function subscribeAndGoOffline() {
    billing.entitlement = FIVE_ENTITLEMENT
    const subscription = await launchSubscription()
    billing.errorCode = 'offline'
    jest.setSystemTime(Date.parse(now))
    return subscription
  }

  it(`gives room for ${outlineLimit} outlines at launch`, async () => {
    await subscribeAndGoOffline()

    const subscription = await launchSubscription()

    expect(subscription.getOutlineLimit()).toBe(outlineLimit)
  })

  it(`gives room for ${outlineLimit} outlines in a running app`, async () => {
    const subscription = await subscribeAndGoOffline()

    await subscription.refreshEntitlement()

    expect(subscription.getOutlineLimit()).toBe(outlineLimit)
  })
})

it('gives no grace when the store says that the plan has ended', async () => {
  billing.entitlement = FIVE_ENTITLEMENT
  const subscription = await launchSubscription()
  billing.expireSubscription()

  await subscription.refreshEntitlement()

  expect(subscription.getOutlineLimit()).toBe(2)
})

it('takes the answer of the later of two overlapping checks', async () => {
  const subscription = await launchSubscription()
  billing.grantTier('five')
  const earlierRefresh = subscription.refreshEntitlement()
  billing.grantTier('unlimited')

  await Promise.all([earlierRefresh, subscription.refreshEntitlement()])

  expect(subscription.getOutlineLimit()).toBe(Infinity)
})

it('treats a corrupt cache as the free tier', async () => {
  storage.values.set('entitlement.v1', '{"entitlement":{"tier":"gold"}}')
  billing.errorCode = 'offline'

  const subscription = await launchSubscription()

  expect(subscription.getOutlineLimit()).toBe(2)
})
