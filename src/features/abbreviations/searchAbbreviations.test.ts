import { applyAbbreviationEdits } from './applyAbbreviationEdits'
import { searchAbbreviations } from './searchAbbreviations'

const PAIRS = [
  { short: 'w/', spoken: 'with' },
  { short: 'K', spoken: 'contract' },
  { short: 'b/c', spoken: 'because' },
]

it.each([
  ['', ['b/c', 'K', 'w/']],
  ['k', ['K']],
  ['CAUSE', ['b/c']],
  ['/', ['b/c', 'w/']],
  ['.*', []],
])('matches the query "%s" with %j', (query, expected) => {
  const matches = searchAbbreviations(applyAbbreviationEdits(PAIRS, []), query)

  expect(matches.map(({ short }) => short)).toEqual(expected)
})
