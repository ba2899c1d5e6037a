import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInCitation } from './isInCitation'

describe('isInCitation', () => {
  it.each([
    'Fed. R. Civ. {P}. 12',
    'Fed R Crim {P} 11',
    '412 {P}.2d 77',
    '412 {P}. 3d 77',
    '100 {P}. 55',
    'see {P}. 45',
    '({P} 478)',
    '({D}. Mass. 1999)',
    '({D}. Utah 2001)',
  ])('detects a citation in "%s"', (text) => {
    expect(isInCitation(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'judgment for {P}. 3 factors apply',
    '{P} 3d party claim',
    '{D}. The court',
  ])('detects no citation in "%s"', (text) => {
    expect(isInCitation(parseTokenContext(text))).toBe(false)
  })
})
