import { hasShorthandShape } from './hasShorthandShape'

describe('hasShorthandShape', () => {
  it.each(['RPP', 'MDLs', '3PB', 'P&S', 'b/f', 'w/r/t', "K'ee", "aff'd"])(
    'accepts "%s"',
    (text) => {
      expect(hasShorthandShape(text)).toBe(true)
    }
  )

  it.each([
    'Duty',
    'A',
    'D1',
    'III',
    'XIV',
    '12',
    'and/or',
    's/he',
    'w/a',
    'w/the',
    "don't",
    "he'd",
    "O'Hara",
  ])('rejects "%s"', (text) => {
    expect(hasShorthandShape(text)).toBe(false)
  })
})
