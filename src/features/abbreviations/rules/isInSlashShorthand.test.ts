import { parseTokenContext } from '../../../../test/fixtures/abbreviations/parseTokenContext'
import { isInSlashShorthand } from './isInSlashShorthand'

describe('isInSlashShorthand', () => {
  it.each(['{w/}r/t', '{w/}e', '{b/w}/o', 'a/{w/} notice'])(
    'detects longer shorthand in "%s"',
    (text) => {
      expect(isInSlashShorthand(parseTokenContext(text))).toBe(true)
    }
  )

  it.each(['{w/}a knife', '{w/}the owner', '{w/}D', '{w/}e-mail', '{b/c} of'])(
    'detects no longer shorthand in "%s"',
    (text) => {
      expect(isInSlashShorthand(parseTokenContext(text))).toBe(false)
    }
  )
})
