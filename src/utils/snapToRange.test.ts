import { snapToRange } from './snapToRange'

it.each([
  [1.149999976, 1.15],
  [1.02, 1],
  [0.1, 0.5],
  [2.05, 2],
])('snaps %d to %d', (value, expectedValue) => {
  expect(snapToRange(value, { min: 0.5, max: 2, step: 0.05 })).toBe(
    expectedValue
  )
})
