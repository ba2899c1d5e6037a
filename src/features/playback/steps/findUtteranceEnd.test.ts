import fc from 'fast-check'
import { findUtteranceEnd } from './findUtteranceEnd'

function splitUtterances(text) {
  const utterances = []
  let start = 0
  while (start < text.length) {
    const end = findUtteranceEnd(text, start)
    if (end <= start) {
      throw new RangeError(`end ${end} is not after start ${start}`)
    }
    utterances.push(text.slice(start, end))
    start = end
  }
  return utterances
}

describe('sentence ends', () => {
  it.each([
    ['Duty exists.  ', 'Breach follows.'],
    ['Was there a duty? ', 'No.'],
    ['Never assume! ', 'Read the facts.'],
    ['He said “stop.” ', 'She left.'],
    ['It was decided in 1928. ', 'Cardozo wrote.'],
    ['See Rule 12(b)(6). ', 'Dismissal follows.'],
    ['See Rule 12. ', 'The motion failed.'],
    ['It applies in the U.S. ', 'The rule is old.'],
    ['The jury agreed. ', 'defendant appealed.'],
  ])('splits "%s" from "%s"', (first, second) => {
    expect(splitUtterances(first + second)).toEqual([first, second])
  })

  it.each([
    'Fed. R. Civ. P. 12',
    'Mrs. Palsgraf fell',
    'U.S. Const. Art. III',
    'U.S. Const. amend. XIV',
    'Alder v. Birch',
    'Alder v. The Queen',
    '412 P.2d 77 (Cal. App. 1966)',
    'Pub. L. No. 101',
    'Oliver W. Holmes, Jr. wrote it',
    'torts (e.g. The Wagon Mound)',
    'neg. per se',
    'Elements: 1. The duty',
    'a duty . . . To all',
    'Yahoo! Inc. won $2.5 million',
  ])('does not split "%s"', (text) => {
    expect(splitUtterances(text)).toEqual([text])
  })
})

describe('the length limit', () => {
  it('keeps a sentence of 400 characters whole', () => {
    expect(findUtteranceEnd(`duty, ${'a'.repeat(394)}`, 0)).toBe(400)
  })

  it('splits a longer sentence at its last clause boundary', () => {
    expect(findUtteranceEnd(`duty, breach; ${'word '.repeat(100)}`, 0)).toBe(14)
  })

  it('splits at the last space when there is no clause boundary', () => {
    expect(findUtteranceEnd('breach '.repeat(100), 0)).toBe(399)
  })

  it('splits at the limit when there is no space', () => {
    expect(findUtteranceEnd('a'.repeat(1000), 100)).toBe(500)
  })

  it('does not split a surrogate pair', () => {
    expect(findUtteranceEnd(`a${'😀'.repeat(300)}`, 0)).toBe(399)
  })
})

it('rebuilds any text from its utterances', () => {
  const fragment = fc.constantFrom(
    ...'The|duty|v.|. |? |, | |"|\n'.split('|'),
    'a'.repeat(250),
    ' '.repeat(250),
    '😀'.repeat(125)
  )
  const property = fc.property(
    fc.string({ unit: fragment, maxLength: 30, size: 'max' }),
    (text) => {
      expect(splitUtterances(text).join('')).toBe(text)
    }
  )

  fc.assert(property, { seed: 1, numRuns: 200 })
})
