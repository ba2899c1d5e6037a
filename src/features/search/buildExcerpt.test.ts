import { buildExcerpt } from './buildExcerpt'

it('keeps text whose match is near the start', () => {
  const range = { start: 5, end: 12 }

  expect(buildExcerpt('Hand formula', range)).toEqual({
    text: 'Hand formula',
    range,
  })
})

it('starts at a word shortly before a late match', () => {
  const text = `${'negligence '.repeat(10)}duty`

  expect(buildExcerpt(text, { start: 110, end: 114 })).toEqual({
    text: '…negligence negligence duty',
    range: { start: 23, end: 27 },
  })
})

it('starts at the match when no space precedes it', () => {
  const text = `${'x'.repeat(100)}duty`

  expect(buildExcerpt(text, { start: 100, end: 104 })).toEqual({
    text: '…duty',
    range: { start: 1, end: 5 },
  })
})
