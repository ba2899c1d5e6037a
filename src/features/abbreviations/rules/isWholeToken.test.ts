import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isWholeToken } from './isWholeToken'

describe('isWholeToken', () => {
  it.each([
    '{D} owes',
    '({D})',
    "{D}'s car",
    'Co-{D}',
    "'{D}' means",
    '{§}90',
    'B{<}PL',
    '{w/}the',
    '{π}1',
    '{v.}Birch',
  ])('finds boundaries around "%s"', (text) => {
    expect(isWholeToken(parseTokenContext(text))).toBe(true)
  })

  it.each([
    '{D}uty',
    'an{D}',
    '{D}1',
    '50{K}',
    "REV'{D}",
    "{K}'ee",
    '{D}éjà',
    'la{w/}order',
    '{π}όλις',
    '{D}̌as',
  ])('finds a longer word around "%s"', (text) => {
    expect(isWholeToken(parseTokenContext(text))).toBe(false)
  })
})
