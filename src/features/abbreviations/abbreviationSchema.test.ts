import {
  abbreviationPairSchema,
  createUniquePairSchema,
} from './abbreviationSchema'
import { BUILT_IN_ABBREVIATIONS } from './builtInAbbreviations'

const schema = createUniquePairSchema([
  { id: 'own', short: "gov't", spoken: 'government', isBuiltIn: false },
])

it.each([
  [' ', 'duty', 'Type the abbreviation as you write it.'],
  ['ZOD', ' ', 'Type what Obiter should say.'],
  ['x'.repeat(11), 'duty', 'Use 10 characters or fewer.'],
  ['ZOD', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  [' gov’t ', 'state', "“gov't” is already in the list, as “government”."],
])('rejects "%s" spoken as "%s"', (short, spoken, message) => {
  expect(schema.safeParse({ short, spoken }).error?.issues).toMatchObject([
    { message },
  ])
})

it.each([
  ['x'.repeat(10), 'x'.repeat(40)],
  ["Gov't", 'Government'],
])('accepts "%s" spoken as "%s"', (short, spoken) => {
  expect(schema.safeParse({ short, spoken }).success).toBe(true)
})

// A backup validates each deleted built-in pair with this schema.
it('accepts every built-in pair', () => {
  const invalidPairs = BUILT_IN_ABBREVIATIONS.filter(
    (pair) => !abbreviationPairSchema.safeParse(pair).success
  )

  expect(invalidPairs).toEqual([])
})
