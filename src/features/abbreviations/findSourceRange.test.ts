import { BUILT_IN_ABBREVIATIONS } from './builtInAbbreviations'
import { createAbbreviationExpander } from './createAbbreviationExpander'
import { findSourceRange } from './findSourceRange'

const expandText = createAbbreviationExpander(BUILT_IN_ABBREVIATIONS)

function findSourceText(text, spokenWords) {
  const { spokenText, replacements } = expandText(text)
  const start = spokenText.indexOf(spokenWords)
  const range = findSourceRange(replacements, {
    start,
    end: start + spokenWords.length,
  })
  return text.slice(range.start, range.end)
}

describe('findSourceRange', () => {
  it('maps a spoken word to its abbreviation', () => {
    expect(findSourceText('D owes P a duty', 'plaintiff')).toBe('P')
  })

  it('maps one word of a phrase to the whole abbreviation', () => {
    expect(findSourceText('the MPC rule', 'Penal')).toBe('MPC')
  })

  it('keeps a range before the first replacement', () => {
    expect(findSourceText('only D pays', 'only')).toBe('only')
  })

  it('shifts a range after replacements', () => {
    expect(findSourceText('D owes P a duty', 'duty')).toBe('duty')
  })

  it('includes the possessive of an abbreviation', () => {
    expect(findSourceText("in D's car", "defendant's")).toBe("D's")
  })

  it('maps a word that follows a prefix to that word alone', () => {
    expect(findSourceText('w/notice', 'notice')).toBe('notice')
  })

  it('keeps an empty range empty', () => {
    const { replacements } = expandText('D owes')

    expect(findSourceRange(replacements, { start: 10, end: 10 })).toEqual({
      start: 2,
      end: 2,
    })
  })
})
