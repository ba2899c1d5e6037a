import { SAMPLE_PRODUCTS } from '../../../dev/sampleProducts'
import { calculateYearlySaving } from './calculateYearlySaving'

it.each([
  [2.99, 19.99, 44],
  [5, 30.3, 49],
  [1, 13, 0],
])(
  'rates %d a month against %d a year as %i%% saved',
  (monthly, yearly, percentage) => {
    const prices = { monthly, yearly }
    const products = SAMPLE_PRODUCTS.map((product) => ({
      ...product,
      price: prices[product.period],
    }))

    expect(calculateYearlySaving(products, 'five')).toBe(percentage)
  }
)

it('claims no saving when the store lacks the monthly product', () => {
  const products = SAMPLE_PRODUCTS.filter(({ period }) => period === 'yearly')

  expect(calculateYearlySaving(products, 'five')).toBe(0)
})
