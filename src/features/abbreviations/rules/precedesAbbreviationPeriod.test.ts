import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { precedesAbbreviationPeriod } from './precedesAbbreviationPeriod'

describe('precedesAbbreviationPeriod', () => {
  it.each(['{prox}. cause', '{eg}., fraud'])(
    'detects a shortening period in "%s"',
    (text) => {
      expect(precedesAbbreviationPeriod(parseTokenContext(text))).toBe(true)
    }
  )

  it.each([
    'sued the {govt}. It lost',
    'sued the {govt}.',
    'found for {D}. reversed',
  ])('detects no shortening period in "%s"', (text) => {
    expect(precedesAbbreviationPeriod(parseTokenContext(text))).toBe(false)
  })
})
