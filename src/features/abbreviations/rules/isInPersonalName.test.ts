import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInPersonalName } from './isInPersonalName'

describe('isInPersonalName', () => {
  it.each(['Henry {V}', 'Eugene {V}. Debs'])(
    'detects a name in "%s"',
    (text) => {
      expect(isInPersonalName(parseTokenContext(text))).toBe(true)
    }
  )

  it.each([
    'Alder {V}. Birch',
    'told Henry {D} left',
    'shot by Henry. {V} died',
  ])('detects no name in "%s"', (text) => {
    expect(isInPersonalName(parseTokenContext(text))).toBe(false)
  })
})
