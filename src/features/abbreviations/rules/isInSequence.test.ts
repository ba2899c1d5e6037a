import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInSequence } from './isInSequence'

describe('isInSequence', () => {
  it.each([
    'lots A, B, C and {D}',
    'B,C,{D}',
    'to C for life, then to {D}',
    'Articles IV and {V}',
    'pages iv-{v}',
  ])('detects a series in "%s"', (text) => {
    expect(isInSequence(parseTokenContext(text))).toBe(true)
  })

  it.each(['P and {D}', 'under the U.S.C. {D} wins', 'Count IV says {V} died'])(
    'detects no series in "%s"',
    (text) => {
      expect(isInSequence(parseTokenContext(text))).toBe(false)
    }
  )
})
