import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInAmpersandTerm } from './isInAmpersandTerm'

describe('isInAmpersandTerm', () => {
  it.each(['R&{D}', '{P}&L', 'S & {P} 500'])(
    'detects a term in "%s"',
    (text) => {
      expect(isInAmpersandTerm(parseTokenContext(text))).toBe(true)
    }
  )

  it.each(['{P}&D', 'P & {D}', '{D} & Acme'])(
    'detects no term in "%s"',
    (text) => {
      expect(isInAmpersandTerm(parseTokenContext(text))).toBe(false)
    }
  )
})
