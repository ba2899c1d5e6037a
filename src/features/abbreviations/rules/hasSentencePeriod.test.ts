import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { hasSentencePeriod } from './hasSentencePeriod'

describe('hasSentencePeriod', () => {
  it.each([
    'sued Acme {Co.}',
    'sued Acme {Co.} The court agreed',
    'sued Acme {Co.} D answered',
  ])('detects a sentence end in "%s"', (text) => {
    expect(hasSentencePeriod(parseTokenContext(text))).toBe(true)
  })

  it.each([
    'Acme {Co.} sued',
    'Acme {Co.} (In re Birch)',
    '{Corp.} A merges',
    '{Ct.} No. 5',
    'Alder {v.} The Queen',
    '{Mrs.} May',
    '{Co.}',
  ])('detects no sentence end in "%s"', (text) => {
    expect(hasSentencePeriod(parseTokenContext(text))).toBe(false)
  })
})
