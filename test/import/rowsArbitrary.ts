import fc from 'fast-check'
import type { ParsedRow } from '@/features/import/parseOutlineFile'

const PHRASES = [
  'Duty',
  'D’s',
  '§ 90',
  'B < PL',
  'T & E',
  '"harm"',
  'π',
  '1983',
  '📚',
]

const rowArbitrary = fc.record({
  phrases: fc.array(fc.constantFrom(...PHRASES), {
    minLength: 1,
    maxLength: 3,
  }),
  maxLevel: fc.nat(10),
})

/** Valid trees whose rows often share their text. */
export const rowsArbitrary: fc.Arbitrary<ParsedRow[]> = fc
  .array(rowArbitrary, { minLength: 1, maxLength: 40, size: 'max' })
  .map((rows) => {
    let level = -1
    return rows.map(({ phrases, maxLevel }) => {
      level = Math.min(level + 1, maxLevel)
      return { text: phrases.join(' '), level }
    })
  })
