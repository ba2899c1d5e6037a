import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isNameInitial } from './isNameInitial'

describe('isNameInitial', () => {
  it.each([
    'John {D}. Rockefeller',
    'J. {P}. Morgan',
    'by {P}. J. Alder',
    'see {K}. Llewellyn',
    'Mrs. {P} fell',
  ])('detects an initial in "%s"', (text) => {
    expect(isNameInitial(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'found for {D}. Court reversed',
    'Valid {K}. The buyer paid',
    'No {K}. Offer lapsed',
    'Valid {K}. D breached',
  ])('detects no initial in "%s"', (text) => {
    expect(isNameInitial(parseTokenContext(text))).toBe(false)
  })
})
