import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isAngleBracket } from './isAngleBracket'

describe('isAngleBracket', () => {
  it.each(['{<}name>', '<full name{>}', 'A {>}> B', '{>} quoted text'])(
    'detects punctuation in "%s"',
    (text) => {
      expect(isAngleBracket(parseTokenContext(text))).toBe(true)
    }
  )

  it.each([
    'B {<} PL',
    'B{<}PL and PL>B',
    '{>} 50% at fault',
    'cost{>}benefit',
  ])('detects a comparison in "%s"', (text) => {
    expect(isAngleBracket(parseTokenContext(text))).toBe(false)
  })
})
