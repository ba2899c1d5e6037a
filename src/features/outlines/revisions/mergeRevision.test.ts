import {
  createRevision,
  createTestDocument,
  getExcludedTexts,
  getRowByText,
  TORTS_LINES,
} from '../../../../test/support/outlines'
import { setLastRow } from '../documentEdits'
import { getLoopSection, type OutlineDocument } from '../OutlineDocument'
import { mergeRevision } from './mergeRevision'

function mergeLines(previous: OutlineDocument, lines: string[]) {
  return mergeRevision(previous, createRevision(lines)).document
}

function rewordLines(...texts: string[]): string[] {
  return TORTS_LINES.map((line) =>
    texts.includes(line.trim()) ? `${line} revised` : line
  )
}

describe('exclusions', () => {
  it('follow rows that move', () => {
    const previous = createTestDocument(TORTS_LINES, {
      excludedTexts: ['Duty', 'Custom'],
    })

    const merged = mergeLines(previous, ['Preface', ...TORTS_LINES])

    expect(getExcludedTexts(merged)).toEqual(['Duty', 'Custom'])
  })

  it('stay on the same occurrence of a repeated row', () => {
    const lines = ['Holding', 'Holding']
    const previous = createTestDocument(lines, { excludedTexts: ['Holding'] })

    const { rows } = mergeLines(previous, ['Facts', ...lines])

    expect(rows.map(({ isExcluded }) => isExcluded)).toEqual([
      false,
      true,
      false,
    ])
  })

  it('survive on and below a renamed heading', () => {
    const previous = createTestDocument(TORTS_LINES, {
      excludedTexts: ['Breach', 'Custom'],
    })

    const merged = mergeLines(previous, rewordLines('Breach'))

    expect(getExcludedTexts(merged)).toEqual(['Breach revised', 'Custom'])
  })

  it('end for a leaf whose text changed', () => {
    const previous = createTestDocument(TORTS_LINES, {
      excludedTexts: ['Custom'],
    })

    expect(
      getExcludedTexts(mergeLines(previous, rewordLines('Custom')))
    ).toEqual([])
  })
})

describe('the loop', () => {
  const previous = createTestDocument(TORTS_LINES, { loopText: 'Breach' })

  it('survives a renamed and moved heading', () => {
    const merged = mergeLines(previous, ['Preface', ...rewordLines('Breach')])

    expect(getLoopSection(merged)?.text).toBe('Breach revised')
  })

  it.each([
    ['is removed', ['Negligence', '\tDamages']],
    ['loses its children', ['Negligence', '\tBreach']],
  ])('ends when its section %s', (_, lines) => {
    expect(getLoopSection(mergeLines(previous, lines))).toBeNull()
  })
})

describe('the position', () => {
  function mergePosition(text: string, lines: string[], loopText?: string) {
    const document = createTestDocument(TORTS_LINES, { loopText })
    const progress = { isFinished: false, lastPlayedAt: 1 }
    const previous = setLastRow(
      document,
      getRowByText(document, text),
      progress
    )
    const { outline, rows } = mergeLines(previous, lines)
    return rows[outline.lastRowIndex!].text
  }

  it('follows its row', () => {
    expect(mergePosition('Custom', ['Preface', ...TORTS_LINES])).toBe('Custom')
  })

  it('moves to the earlier of two equally near matched rows', () => {
    expect(mergePosition('Custom', rewordLines('Custom'))).toBe('Hand formula')
  })

  it('moves to the top when no row survives', () => {
    expect(mergePosition('Custom', ['Offer', 'Acceptance'])).toBe('Offer')
  })

  it('stays in the loop when the nearest matched row is outside it', () => {
    const lines = rewordLines('Custom', 'Res ipsa loquitur')

    expect(mergePosition('Res ipsa loquitur', lines, 'Breach')).toBe('Breach')
  })
})

it.each([
  [false, 'Torts II'],
  [true, 'Torts'],
])(
  'with hasCustomTitle %s, results in the title %s',
  (hasCustomTitle, expectedTitle) => {
    const document = createTestDocument(TORTS_LINES)
    const previous = {
      ...document,
      outline: { ...document.outline, hasCustomTitle },
    }

    const result = mergeRevision(
      previous,
      createRevision(TORTS_LINES, 'Torts II')
    )

    expect(result.document.outline.title).toBe(expectedTitle)
  }
)

it('counts a reworded heading and a reworded leaf as two changed rows', () => {
  const revision = createRevision(rewordLines('Breach', 'Damages'))

  expect(
    mergeRevision(createTestDocument(TORTS_LINES), revision).changedRowCount
  ).toBe(2)
})
