import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isListMarker } from './isListMarker'

describe('isListMarker', () => {
  it.each([
    '{D}. Defenses',
    '{V}. Remedies',
    '{v.} damages',
    '{D}) notice',
    'iv. cause; {v.} damages',
    '3.3.{v} Duty',
  ])('detects a marker in "%s"', (text) => {
    expect(isListMarker(parseTokenContext(text))).toBe(true)
  })

  it.each(['{D} fled', '{D}.', 'Alder {v.} Birch', '{J.} Cardozo'])(
    'detects no marker in "%s"',
    (text) => {
      expect(isListMarker(parseTokenContext(text))).toBe(false)
    }
  )
})
