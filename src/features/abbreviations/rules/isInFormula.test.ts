import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInFormula } from './isInFormula'

describe('isInFormula', () => {
  it.each([
    'B < {P} x L',
    '{P}*L',
    'B/{P}/L',
    '{P}(L)',
    '{P} x $100',
    '{P} = 0.1',
    '{P} = probability of loss',
    'Probability of harm ({P})',
    '2{π}r',
  ])('detects a variable in "%s"', (text) => {
    expect(isInFormula(parseTokenContext(text))).toBe(true)
  })

  it.each([
    '{P}/D',
    'P > {D}',
    '{K} = offer + acceptance',
    '{K} > $500',
    '{P} > 50% at fault',
    '{D} = Acme',
  ])('detects no variable in "%s"', (text) => {
    expect(isInFormula(parseTokenContext(text))).toBe(false)
  })
})
