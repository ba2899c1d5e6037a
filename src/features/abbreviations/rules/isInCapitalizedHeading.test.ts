import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInCapitalizedHeading } from './isInCapitalizedHeading'

describe('isInCapitalizedHeading', () => {
  it.each([
    '{DUTY}',
    '{DUTY} OF CARE',
    'STRICT {TORT} applies',
    '{HELD}: no duty',
    'no duty ({NOTE}: minority rule)',
    '{ALDER} v. Birch',
  ])('detects a heading in "%s"', (text) => {
    expect(isInCapitalizedHeading(parseTokenContext(text))).toBe(true)
  })

  it.each(['the {ADA} applies', '{ADA} claims', 'under the {ADA}'])(
    'detects no heading in "%s"',
    (text) => {
      expect(isInCapitalizedHeading(parseTokenContext(text))).toBe(false)
    }
  )
})
