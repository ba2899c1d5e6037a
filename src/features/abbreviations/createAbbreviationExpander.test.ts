import fc from 'fast-check'
import { readSpokenTextCases } from '../../../test/fixtures/abbreviations/readSpokenTextCases'
import { BUILT_IN_ABBREVIATIONS } from './builtInAbbreviations'
import { createAbbreviationExpander } from './createAbbreviationExpander'

const expandBuiltIns = createAbbreviationExpander(BUILT_IN_ABBREVIATIONS)

describe('the built-in table', () => {
  it.each(readSpokenTextCases())('speaks "%s" as "%s"', (text, expected) => {
    expect(expandBuiltIns(text).spokenText).toBe(expected)
  })

  it.each(BUILT_IN_ABBREVIATIONS)(
    'expands $short alone',
    ({ short, spoken }) => {
      expect(expandBuiltIns(short).spokenText).toBe(spoken)
    }
  )

  it('adds no pause for an arrow that starts a row', () => {
    expect(expandBuiltIns('→ no duty').spokenText).toBe(' no duty')
  })

  it('pauses at an arrow that Word saved in Wingdings', () => {
    expect(expandBuiltIns('duty \uf0e0 breach').spokenText).toBe('duty, breach')
  })

  it('matches a no-break space inside a pair', () => {
    expect(expandBuiltIns('Sup.\u00a0Ct. held').spokenText).toBe(
      'Supreme Court held'
    )
  })
})

describe("a user's pairs", () => {
  it.each([
    ['Mrs.', 'Missus', 'Mrs. Palsgraf', 'Missus Palsgraf'],
    ['J.', 'Justice', 'J. Cardozo wrote', 'Justice Cardozo wrote'],
    ['p.', 'page', 'see p.12', 'see page 12'],
    ['c/a', 'cause of action', 'no c/a here', 'no cause of action here'],
    ['R&D', 'research', 'R&D costs', 'research costs'],
    ['12(b)(6)', 'dismissal', 'a 12(b)(6) motion', 'a dismissal motion'],
    ['a.*', 'any', 'abc a.* end', 'abc any end'],
    ['fee', '$& $1', 'a fee', 'a $& $1'],
    ['K’ee', 'promisee', "the K'ee sued", 'the promisee sued'],
  ])('treats %s as literal text', (short, spoken, text, expected) => {
    const expandText = createAbbreviationExpander([{ short, spoken }])

    expect(expandText(text).spokenText).toBe(expected)
  })

  it('prefers the longest pair', () => {
    const expandText = createAbbreviationExpander([
      { short: 'D', spoken: 'defendant' },
      { short: 'D Ct', spoken: 'district court' },
    ])

    expect(expandText('D Ct held').spokenText).toBe('district court held')
  })

  it('does not expand spoken text again', () => {
    const expandText = createAbbreviationExpander([
      { short: 'UK', spoken: 'unilateral K' },
      { short: 'K', spoken: 'contract' },
    ])

    expect(expandText('a UK').spokenText).toBe('a unilateral K')
  })

  it('speaks an arrow that has a pair', () => {
    const expandText = createAbbreviationExpander([
      { short: '->', spoken: 'leads to' },
    ])

    expect(expandText('breach->damages').spokenText).toBe(
      'breach leads to damages'
    )
  })
})

describe('replacements', () => {
  const fragment = fc.constantFrom(
    ...'D|V|v.|w/|§|Co.|>|<|=|-|→|🡪|.|(|)|’|1|The| | | '.split('|')
  )
  const rowText = fc.string({ unit: fragment, maxLength: 30, size: 'max' })

  function getTextOutside(text, ranges) {
    const starts = [0, ...ranges.map(({ end }) => end)]
    return starts.map((start, index) => text.slice(start, ranges[index]?.start))
  }

  it('gives the source and spoken range of each pair', () => {
    expect(expandBuiltIns('D owes P').replacements).toEqual([
      { sourceRange: { start: 0, end: 1 }, spokenRange: { start: 0, end: 9 } },
      {
        sourceRange: { start: 7, end: 8 },
        spokenRange: { start: 15, end: 24 },
      },
    ])
  })

  it('leaves the text outside them unchanged', () => {
    const property = fc.property(rowText, (text) => {
      const { spokenText, replacements } = expandBuiltIns(text)

      const spokenRanges = replacements.map(({ spokenRange }) => spokenRange)
      const sourceRanges = replacements.map(({ sourceRange }) => sourceRange)
      expect(getTextOutside(spokenText, spokenRanges)).toEqual(
        getTextOutside(text, sourceRanges)
      )
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  it.each(['sourceRange', 'spokenRange'])(
    'keeps each %s non-empty and in order',
    (rangeName) => {
      const property = fc.property(rowText, (text) => {
        const ranges = expandBuiltIns(text).replacements.map(
          (replacement) => replacement[rangeName]
        )

        ranges.forEach(({ start, end }, index) => {
          expect(start).toBeGreaterThanOrEqual(ranges[index - 1]?.end ?? 0)
          expect(end).toBeGreaterThan(start)
        })
      })

      fc.assert(property, { seed: 1, numRuns: 500 })
    }
  )
})
