import { applyAbbreviationEdits } from './applyAbbreviationEdits'

describe('after an app update that rewords D and adds SJ', () => {
  const UPDATED_PAIRS = [
    { short: 'D', spoken: 'the defendant' },
    { short: 'SJ', spoken: 'summary judgment' },
  ]

  it.each([
    [
      'an edit of D stays',
      { id: 'builtIn:D', short: 'D', spoken: 'debtor', isDeleted: false },
      ['debtor', 'summary judgment'],
    ],
    [
      'a deletion of D stays',
      { id: 'builtIn:D', short: 'D', spoken: 'defendant', isDeleted: true },
      ['summary judgment'],
    ],
    [
      'the user’s own SJ takes precedence',
      { id: 'own', short: 'SJ', spoken: 'special jury', isDeleted: false },
      ['special jury', 'the defendant'],
    ],
  ])('%s', (_, edit, expected) => {
    const abbreviations = applyAbbreviationEdits(UPDATED_PAIRS, [edit])

    expect(abbreviations.map(({ spoken }) => spoken)).toEqual(expected)
  })
})
