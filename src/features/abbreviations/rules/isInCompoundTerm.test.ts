import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInCompoundTerm } from './isInCompoundTerm'

describe('isInCompoundTerm', () => {
  it.each([
    '10-{K}',
    '{K}-12',
    'Title IV-{D}',
    'items A-{D}',
    '$50 {K}',
    '{D}-Day',
    '{V}-shaped',
  ])('detects a term in "%s"', (text) => {
    expect(isInCompoundTerm(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'Co-{D}',
    '{D}-employer',
    'P-{D} relationship',
    'quasi-{K}',
    'a $5,000 {K}',
  ])('detects no term in "%s"', (text) => {
    expect(isInCompoundTerm(parseTokenContext(text))).toBe(false)
  })
})
