import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isReporterName } from './isReporterName'

describe('isReporterName', () => {
  it.each(['42 {USC} 1983', '29 {CFR} § 1630', '[1932] {AC} 562'])(
    'detects a citation in "%s"',
    (text) => {
      expect(isReporterName(parseTokenContext(text))).toBe(true)
    }
  )

  it.each(['{FRCP} 12', '2 {RPP} factors'])(
    'detects no citation in "%s"',
    (text) => {
      expect(isReporterName(parseTokenContext(text))).toBe(false)
    }
  )
})
