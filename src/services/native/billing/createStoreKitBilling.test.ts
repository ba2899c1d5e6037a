import type { Billing } from '@/services/Billing'
import { buildTransaction } from '../../../../test/native/doubles/installStoreKit'
import { installNativeModules } from '../../../../test/native/installNativeModules'
import { createNativeError } from '../../../../test/native/nativeRuntime'
import { flushPromises } from '../../../../test/support/flushPromises'

const PRODUCT_ID = 'app.obiter.unlimited.yearly'

async function createFixture() {
  const { storeKit, netInfo } = await installNativeModules('ios')
  const networkMonitor = jest
    .requireActual('../createNativeNetworkMonitor')
    .createNativeNetworkMonitor()
  const billing: Billing = jest
    .requireActual('./createStoreKitBilling')
    .createStoreKitBilling(networkMonitor)
  await flushPromises()
  return { billing, storeKit, netInfo }
}

describe('getProducts', () => {
  it('returns the four plans in order, with store prices', async () => {
    const { billing } = await createFixture()

    expect(await billing.getProducts()).toMatchObject([
      { tier: 'five', period: 'monthly', price: 2.99, displayPrice: '$2.99' },
      { tier: 'five', period: 'yearly' },
      { tier: 'unlimited', period: 'monthly' },
      { tier: 'unlimited', period: 'yearly' },
    ])
  })

  it('rejects as unavailable when the store has no products', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.getProducts.mockResolvedValue([])

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    })
  })
})

describe('purchaseProduct', () => {
  it('returns the entitlement of the purchased product', async () => {
    const { billing } = await createFixture()

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({
      status: 'purchased',
      entitlement: {
        tier: 'unlimited',
        productId: PRODUCT_ID,
        expiresAt: 2000,
      },
    })
  })

  it('reports a purchase that awaits approval', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.purchaseProduct.mockResolvedValue({ status: 'pending' })

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({
      status: 'pending',
    })
  })

  it('reports a cancellation as a result', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.purchaseProduct.mockRejectedValue(createNativeError('cancelled'))

    expect(await billing.purchaseProduct(PRODUCT_ID)).toEqual({
      status: 'cancelled',
    })
  })

  it.each([
    ['offline', 'offline'],
    ['unavailable', 'unavailable'],
    ['EUNSPECIFIED', 'failed'],
  ])('converts the native code %s to %s', async (nativeCode, expectedCode) => {
    const { billing, storeKit } = await createFixture()
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(nativeCode))

    await expect(billing.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({
      name: 'BillingError',
      code: expectedCode,
    })
  })
})

describe('getCurrentEntitlement', () => {
  it('returns the free tier when the store confirms it', async () => {
    const { billing } = await createFixture()

    expect(await billing.getCurrentEntitlement()).toMatchObject({
      tier: 'free',
    })
  })

  it('returns a cached subscription while offline', async () => {
    const { billing, storeKit, netInfo } = await createFixture()
    storeKit.getCurrentTransactions.mockResolvedValue([buildTransaction()])
    netInfo.changeConnection('none')

    expect(await billing.getCurrentEntitlement()).toMatchObject({
      tier: 'five',
    })
  })

  it('rejects instead of reporting the free tier while offline', async () => {
    const { billing, netInfo } = await createFixture()
    netInfo.changeConnection('none')

    await expect(billing.getCurrentEntitlement()).rejects.toMatchObject({
      code: 'offline',
    })
  })

  it('rejects on a network that does not reach the store', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.getProducts.mockRejectedValue(createNativeError('offline'))

    await expect(billing.getCurrentEntitlement()).rejects.toMatchObject({
      code: 'offline',
    })
  })
})

describe('restorePurchases', () => {
  it('returns the subscription that the sync found', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.getCurrentTransactions.mockResolvedValue([buildTransaction()])
      return null
    })

    expect(await billing.restorePurchases()).toMatchObject({ tier: 'five' })
  })

  it('returns the current entitlement when the user cancels the sign-in', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.syncTransactions.mockRejectedValue(createNativeError('cancelled'))

    expect(await billing.restorePurchases()).toMatchObject({ tier: 'free' })
  })

  it('rejects when the sync fails', async () => {
    const { billing, storeKit } = await createFixture()
    storeKit.syncTransactions.mockRejectedValue(createNativeError('failed'))

    await expect(billing.restorePurchases()).rejects.toMatchObject({
      code: 'failed',
    })
  })
})
