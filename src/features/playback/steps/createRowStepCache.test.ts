import { createAbbreviationExpander } from '@/features/abbreviations/createAbbreviationExpander'
import { setLastRow, setRowsExcluded } from '@/features/outlines/documentEdits'
import { createTestDocument } from '../../../../test/support/outlines'
import { createRowStepCache } from './createRowStepCache'

const OPTIONS = {
  expandText: createAbbreviationExpander([]),
  isQuizEnabled: true,
  thinkingSec: 4,
}
const document = createTestDocument([
  'K',
  '\tOffer',
  '\tAcceptance',
  '\tConsideration',
])
const [section, firstChild] = document.rows

function createFilledCache() {
  const getRowSteps = createRowStepCache()
  return { getRowSteps, cachedSteps: getRowSteps(document, section, OPTIONS) }
}

it('keeps the steps when only the position was saved', () => {
  const { getRowSteps, cachedSteps } = createFilledCache()
  const saved = setLastRow(document, section, {
    isFinished: false,
    lastPlayedAt: 1,
  })

  expect(getRowSteps(saved, section, { ...OPTIONS })).toBe(cachedSteps)
})

it('rebuilds the steps after an exclusion', () => {
  const { getRowSteps } = createFilledCache()
  const edited = setRowsExcluded(document, [firstChild], true)

  expect(getRowSteps(edited, section, OPTIONS)[0]).toMatchObject({
    text: 'K. 2 items',
  })
})

it('rebuilds the steps after an abbreviation changes', () => {
  const { getRowSteps } = createFilledCache()
  const expandText = createAbbreviationExpander([
    { short: 'K', spoken: 'contract' },
  ])

  const [step] = getRowSteps(document, section, { ...OPTIONS, expandText })

  expect(step).toMatchObject({ text: 'contract. 3 items' })
})
