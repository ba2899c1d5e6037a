import fc from 'fast-check'
import { escapeSpeechMarkup } from './escapeSpeechMarkup'

it.each([
  ['<speak>No duty</speak>', '＜speak>No duty＜/speak>'],
  ['<?xml?><!-- note -->', '＜?xml?>＜!-- note -->'],
  ['See [[Palsgraf]]', 'See  [Palsgraf]]'],
  ['[[[slnc 5000]]', '  [slnc 5000]]'],
])('escapes the markup in %s', (text, expectedText) => {
  expect(escapeSpeechMarkup(text)).toBe(expectedText)
})

it.each(['B < PL', 'claims <$75,000', '[t]he court'])(
  'leaves %s unchanged',
  (text) => {
    expect(escapeSpeechMarkup(text)).toBe(text)
  }
)

it('keeps each letter at its offset', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'<>[]/!ab ') })
  const maskSymbols = (text: string) => text.replace(/[^ab]/g, '_')

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(maskSymbols(escapeSpeechMarkup(text))).toBe(maskSymbols(text))
    }),
    { seed: 1 }
  )
})
