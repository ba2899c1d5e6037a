import {
  createNumberedLines,
  createTestDocument,
} from '../../../../test/support/outlines'
import { findQuizQuestion } from './findQuizQuestion'

function findFirstQuestion(lines: string[], excludedTexts: string[] = []) {
  const document = createTestDocument(lines, { excludedTexts })
  return findQuizQuestion(document, document.rows[0])
}

function createListLines(itemCount: number): string[] {
  return [
    'Elements',
    ...createNumberedLines(itemCount).map((line) => `\t${line}`),
  ]
}

it.each([2, 7])('asks for a list of %d leaves', (itemCount) => {
  expect(findFirstQuestion(createListLines(itemCount))).toEqual({
    promptEnd: 8,
    itemCount,
  })
})

it.each([0, 1, 8])('does not ask for a list of %d leaves', (itemCount) => {
  expect(findFirstQuestion(createListLines(itemCount))).toBeNull()
})

it('counts only the playable leaves', () => {
  expect(findFirstQuestion(createListLines(8), ['Rule 3'])?.itemCount).toBe(7)
})

it('does not ask for a section that has a subsection', () => {
  expect(findFirstQuestion([...createListLines(2), '\t\tException'])).toBeNull()
})

it('prefers the definition in a heading to its list', () => {
  expect(
    findFirstQuestion(['Battery: a tort', '\tIntent', '\tContact'])
  ).toEqual({ promptEnd: 8, itemCount: null })
})

it('does not ask for a list whose heading has nothing to pronounce', () => {
  expect(findFirstQuestion(['***', '\tIntent', '\tContact'])).toBeNull()
})
