import { findUnknownShorthand } from './findUnknownShorthand'

function findShorts(rowTexts, knownShorts = []) {
  return findUnknownShorthand(rowTexts, new Set(knownShorts)).map(
    ({ short }) => short
  )
}

describe('findUnknownShorthand', () => {
  it('lists the most frequent shorthand first, with a row that uses it', () => {
    const rowTexts = ['notice b/f suit', 'the RPP standard', "an RPP's care"]

    expect(findUnknownShorthand(rowTexts, new Set())).toEqual([
      { short: 'RPP', count: 2, exampleText: 'the RPP standard' },
      { short: 'b/f', count: 1, exampleText: 'notice b/f suit' },
    ])
  })

  it('counts an acronym in a heading once a sentence uses it', () => {
    expect(
      findUnknownShorthand(['ADA CLAIMS', 'the ADA applies'], new Set())
    ).toEqual([{ short: 'ADA', count: 2, exampleText: 'the ADA applies' }])
  })

  it('counts both apostrophes as one', () => {
    expect(findShorts(["the K'ee sued", 'the K’ee won'])).toEqual(["K'ee"])
  })

  it('omits known shorthand', () => {
    expect(findShorts(["the RPP and the K'ee"], ['RPP', 'K’ee'])).toEqual([])
  })

  it('omits a combination of known shorthand', () => {
    expect(findShorts(['the P/D split'], ['P', 'D'])).toEqual([])
  })

  it.each([
    ['words in capitalized headings', ['DUTY OF CARE', 'BATTERY', 'HELD: no']],
    ['an emphasized function word', ['this is NOT a defense']],
    ['an emphasized word', ['the deed is VOID here', 'a void deed']],
    ['roman numerals', ['see Article III and amendment XIV']],
    ['citations', ['see 42 USC 1983, 412 P.2d 77 and 5 U.S. 137']],
    ['ordinary contractions', ["he'd say it isn't the court's job"]],
    ['words joined by a slash', ['buyer and/or seller']],
    ['web addresses', ['see https://example.com/RPP?q=b/f']],
  ])('omits %s', (_kind, rowTexts) => {
    expect(findShorts(rowTexts)).toEqual([])
  })

  it('lists at most 12 entries', () => {
    const rowTexts = [...'ABCDEFGHIJKLMN'].map(
      (letter) => `the ZZ${letter} test`
    )

    expect(findShorts(rowTexts)).toHaveLength(12)
  })
})
