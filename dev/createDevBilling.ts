import {
  type Billing,
  BillingError,
  type Entitlement,
  FREE_ENTITLEMENT,
} from '@/services/Billing'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import { createEntitlement, SAMPLE_PRODUCTS } from './sampleProducts'

const ENTITLEMENT_KEY = 'dev.storeEntitlement'

export const STORE_MODES = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'offline',
  'unavailable',
  'unresponsive',
] as const

export type StoreMode = (typeof STORE_MODES)[number]

export function expireDevSubscription(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(ENTITLEMENT_KEY)
}

/** A store that grants any tier at once and for free. */
export function createDevBilling(
  storage: KeyValueStorage,
  getMode: () => StoreMode = () => 'purchased'
): Billing {
  async function contactStore(): Promise<StoreMode> {
    const mode = getMode()
    if (mode === 'unresponsive') return new Promise(() => {})
    if (mode === 'offline' || mode === 'unavailable')
      throw new BillingError(mode)
    return mode
  }

  async function getCurrentEntitlement(): Promise<Entitlement> {
    await contactStore()
    const storedText = await storage.getItem(ENTITLEMENT_KEY)
    return storedText ? JSON.parse(storedText) : FREE_ENTITLEMENT
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getCurrentEntitlement,
    restorePurchases: getCurrentEntitlement,

    async getProducts() {
      await contactStore()
      return SAMPLE_PRODUCTS
    },

    async purchaseProduct(productId) {
      const mode = await contactStore()
      if (mode === 'cancelled' || mode === 'pending') return { status: mode }
      if (mode === 'failed') throw new BillingError(mode)

      const entitlement = createEntitlement(productId)
      await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
      return { status: 'purchased', entitlement }
    },
  }
}
