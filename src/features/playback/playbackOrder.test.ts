import { setLastRow } from '@/features/outlines/documentEdits'
import {
  createTestDocument,
  getRowByText,
  TORTS_LINES,
} from '../../../test/support/outlines'
import {
  findNextSection,
  findPreviousSection,
  findResumeRow,
  findSeekRow,
} from './playbackOrder'

const document = createTestDocument(TORTS_LINES, {
  excludedTexts: ['Breach', 'Harmful contact'],
})
const getRow = (text: string) => getRowByText(document, text)

it.each([
  ['Negligence', 'Duty'],
  ['Duty', 'Battery'],
  ['Battery', undefined],
])('finds that the playable section after %s is %s', (text, expectedText) => {
  expect(findNextSection(document, getRow(text))?.text).toBe(expectedText)
})

it.each([
  ['No duty to rescue', 'Duty'],
  ['Battery', 'Duty'],
  ['Negligence', undefined],
])('finds that the playable section before %s is %s', (text, expectedText) => {
  expect(findPreviousSection(document, getRow(text))?.text).toBe(expectedText)
})

it.each([
  ['Duty', 'Damages'],
  ['Battery', 'No duty to rescue'],
])('seeks from %s past an excluded target to %s', (text, expectedText) => {
  const row = findSeekRow(document, getRow(text), getRow('Custom').index)

  expect(row?.text).toBe(expectedText)
})

describe('findResumeRow', () => {
  function findResumeText(savedText: string, isFinished = false) {
    const progress = { isFinished, lastPlayedAt: 1 }
    return findResumeRow(setLastRow(document, getRow(savedText), progress))
      ?.text
  }

  it('returns the saved row', () => {
    expect(findResumeText('Duty')).toBe('Duty')
  })

  it('passes over a saved row that is excluded', () => {
    expect(findResumeText('Custom')).toBe('Damages')
  })

  it('returns the top when nothing playable is left', () => {
    expect(findResumeText('Harmful contact')).toBe('Negligence')
  })

  it('returns the top of a finished outline', () => {
    expect(findResumeText('Battery', true)).toBe('Negligence')
  })
})
