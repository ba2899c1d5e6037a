import {
  type Billing,
  BillingError,
  FREE_ENTITLEMENT,
} from '@/services/Billing'

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable')
}

/** Google Play sells only through a billing library, which the app does not use. */
export function createUnavailableBilling(): Billing {
  return {
    managementUrl: 'https://play.google.com/store/account/subscriptions',
    getProducts: rejectAsUnavailable,
    purchaseProduct: rejectAsUnavailable,
    restorePurchases: rejectAsUnavailable,
    getCurrentEntitlement: async () => FREE_ENTITLEMENT,
  }
}
