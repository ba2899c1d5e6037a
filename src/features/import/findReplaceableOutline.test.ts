import { createTestDocument } from '../../../test/support/outlines'
import { findReplaceableOutline } from './findReplaceableOutline'

function createOutline(fileName: string, lastPlayedAt: number | null = null) {
  return { ...createTestDocument(['Duty']).outline, fileName, lastPlayedAt }
}

it.each(['Délits.txt', 'DÉLITS.TXT', 'Délits (1).txt', 'De\u0301lits.txt'])(
  'takes %s for a copy of Délits.txt',
  (fileName) => {
    const outline = createOutline('Délits.txt')

    expect(findReplaceableOutline([outline], fileName)).toBe(outline)
  }
)

it.each(['Torts II.txt', 'Torts (2026).txt'])(
  'does not take %s for a copy of Torts.txt',
  (fileName) => {
    expect(
      findReplaceableOutline([createOutline('Torts.txt')], fileName)
    ).toBeUndefined()
  }
)

it('prefers the outline with exactly the same file name', () => {
  const outlines = [
    createOutline('Torts (1).txt', 2000),
    createOutline('Torts (2).txt', 1000),
  ]

  expect(findReplaceableOutline(outlines, 'Torts (2).txt')).toBe(outlines[1])
})

it('prefers the most recently played of two copies', () => {
  const outlines = [
    createOutline('Torts.txt', 1000),
    createOutline('Torts.txt', 2000),
  ]

  expect(findReplaceableOutline(outlines, 'Torts.txt')).toBe(outlines[1])
})
