import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isSubsectionLabel } from './isSubsectionLabel'

describe('isSubsectionLabel', () => {
  it.each([
    '26(a)(1)({D})',
    '26(a)(1) ({D})',
    '401({K})',
    '({v}) damages',
    '({D}) notice',
    '(C) fraud; ({D}) duress',
    'subparagraph ({D})',
    'see ({D})(ii)',
  ])('detects a label in "%s"', (text) => {
    expect(isSubsectionLabel(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'Birch ({D})',
    'Birch({D})',
    'Acme Co. ({D})',
    'Alder (buyer) ({P})',
    '({D} fled)',
  ])('detects no label in "%s"', (text) => {
    expect(isSubsectionLabel(parseTokenContext(text))).toBe(false)
  })
})
