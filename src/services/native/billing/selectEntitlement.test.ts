import { buildTransaction } from '../../../../test/native/doubles/installStoreKit'
import { selectEntitlement } from './selectEntitlement'

it('prefers the higher tier to the later expiry', () => {
  const entitlement = selectEntitlement([
    buildTransaction({ productId: 'app.obiter.five.yearly', expiresAt: 9000 }),
    buildTransaction({ productId: 'app.obiter.unlimited.monthly' }),
  ])

  expect(entitlement.tier).toBe('unlimited')
})

it('prefers the later expiry within a tier', () => {
  const entitlement = selectEntitlement([
    buildTransaction({ expiresAt: 2000 }),
    buildTransaction({ expiresAt: 9000 }),
  ])

  expect(entitlement.expiresAt).toBe(9000)
})

it('extends the expiry to the end of the billing grace period', () => {
  const entitlement = selectEntitlement([
    buildTransaction({ expiresAt: 2000, gracePeriodExpiresAt: 5000 }),
  ])

  expect(entitlement.expiresAt).toBe(5000)
})

it.each([
  ['that an upgrade replaced', { isUpgraded: true }],
  ['of an unknown product', { productId: 'app.obiter.other' }],
])('ignores a transaction %s', (_description, overrides) => {
  expect(selectEntitlement([buildTransaction(overrides)]).tier).toBe('free')
})
