import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInInitialism } from './isInInitialism'

describe('isInInitialism', () => {
  it.each([
    '{D}.C. Circuit',
    'the U.{K}. rule',
    'a Ph.{D}. student',
    '{N.B.}A. players',
    'U.{S. Ct.} App.',
    'Part III.{D}',
  ])('detects an initialism in "%s"', (text) => {
    expect(isInInitialism(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'struck {V}. Then',
    '{N.B.} this',
    '{e.g.}fraud',
    '{v.}Birch',
    'caused harm.{D} fled',
  ])('detects no initialism in "%s"', (text) => {
    expect(isInInitialism(parseTokenContext(text))).toBe(false)
  })
})
