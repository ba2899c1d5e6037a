import { isSpelledLikeWord } from './isSpelledLikeWord'

describe('isSpelledLikeWord', () => {
  it.each(['DUTY', 'BREACH', 'STRICT', 'OFFER'])('accepts "%s"', (text) => {
    expect(isSpelledLikeWord(text)).toBe(true)
  })

  it.each(['RPP', 'FRCP', '3PB', 'b/f'])('rejects "%s"', (text) => {
    expect(isSpelledLikeWord(text)).toBe(false)
  })
})
