import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInclusiveComparison } from './isInclusiveComparison'

describe('isInclusiveComparison', () => {
  it.each(['age {>}= 18', 'B {<}= PL'])(
    'detects an inclusive comparison in "%s"',
    (text) => {
      expect(isInclusiveComparison(parseTokenContext(text))).toBe(true)
    }
  )

  it.each(['age {>} 18', '{K}= offer'])(
    'detects no inclusive comparison in "%s"',
    (text) => {
      expect(isInclusiveComparison(parseTokenContext(text))).toBe(false)
    }
  )
})
