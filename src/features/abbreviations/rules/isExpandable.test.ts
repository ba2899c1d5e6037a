import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isExpandable } from './isExpandable'

describe('isExpandable', () => {
  it.each(['{D} owes', 'Article {SL}', '{π}-buyer'])('accepts "%s"', (text) => {
    expect(isExpandable(parseTokenContext(text))).toBe(true)
  })

  it.each(['{D}uty', 'Article {V}', '{w/}r/t', '2{π}r'])(
    'rejects "%s"',
    (text) => {
      expect(isExpandable(parseTokenContext(text))).toBe(false)
    }
  )
})
