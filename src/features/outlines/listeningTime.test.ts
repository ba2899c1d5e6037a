import { createTestDocument } from '../../../test/support/outlines'
import { setLastRow } from './documentEdits'
import { estimateRemainingSec, estimateTotalSec } from './listeningTime'

// Each row takes 10 s at speed 1.
const LINES = ['a', 'b', 'c'].map((letter) => letter.repeat(150))
const GLOBAL_PACE = { speed: 1, delaySec: 1 }

it('adds the delay to the speech of each row', () => {
  const { outline } = createTestDocument(LINES)

  expect(estimateTotalSec(outline, GLOBAL_PACE)).toBe(33)
})

it('leaves out excluded rows', () => {
  const { outline } = createTestDocument(LINES, { excludedTexts: [LINES[0]] })

  expect(estimateTotalSec(outline, GLOBAL_PACE)).toBe(22)
})

it('prefers the overrides, also a delay of 0', () => {
  const outline = {
    ...createTestDocument(LINES).outline,
    speedOverride: 2,
    delayOverrideSec: 0,
  }

  expect(estimateTotalSec(outline, GLOBAL_PACE)).toBe(15)
})

it.each([
  [false, 11],
  [true, 0],
])(
  'on the last row with isFinished %s, has %d s remaining',
  (isFinished, expectedSec) => {
    const document = createTestDocument(LINES)
    const { outline } = setLastRow(document, document.rows[2], {
      isFinished,
      lastPlayedAt: 1,
    })

    expect(estimateRemainingSec(outline, GLOBAL_PACE)).toBe(expectedSec)
  }
)
