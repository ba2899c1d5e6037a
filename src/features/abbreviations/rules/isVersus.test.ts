import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isVersus } from './isVersus'

describe('isVersus', () => {
  it.each([
    'ALDER {V}. BIRCH',
    'Alder {V} Birch',
    'P {V}. D',
    'Acme Co. {V}. Birch',
    'Alder {V}. The Queen',
    'Alder {V}. 7 Birch Street',
  ])('detects a case name in "%s"', (text) => {
    expect(isVersus(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'D struck {V}. Birch saw it',
    'Article {V}. Amendments',
    'When {V} Consents',
    'D SHOT {V} TWICE',
    'KILLED {V} WITH A KNIFE',
    'Eugene {V}. Debs',
    'Facts: {V} Died',
  ])('detects no case name in "%s"', (text) => {
    expect(isVersus(parseTokenContext(text))).toBe(false)
  })
})
