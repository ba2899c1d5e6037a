import fc from 'fast-check'
import type { Outline } from '@/features/outlines/Outline'
import { findLockedOutlineIds } from '@/features/subscription/quota'
import { createTestDocument } from '../../../test/support/outlines'
import { planRestore } from './planRestore'

const PARAMETERS = { seed: 1, numRuns: 300 }
const { outline: baseOutline, rows } = createTestDocument(['Duty'])

// The small ranges make shared ids and equal timestamps frequent.
const timestampArbitrary = fc.integer({ min: 1, max: 20 })
const outlinesArbitrary = fc.uniqueArray(
  fc
    .record({
      id: fc.nat(12).map(String),
      createdAt: timestampArbitrary,
      lastPlayedAt: fc.option(timestampArbitrary),
    })
    .map((fields) => ({ ...baseOutline, ...fields })),
  { selector: ({ id }) => id, maxLength: 7 }
)

function simulateRestore([backupOutlines, currentOutlines, outlineLimit]: [
  Outline[],
  Outline[],
  number,
]) {
  const items = planRestore(
    backupOutlines.map((outline) => ({ ...outline, rows })),
    currentOutlines,
    outlineLimit
  )
  const outlinesById = new Map(
    [...currentOutlines, ...items.map(({ outline }) => outline)].map(
      (outline) => [outline.id, outline]
    )
  )
  return {
    items,
    currentIds: currentOutlines.map(({ id }) => id),
    previousLockedIds: findLockedOutlineIds(currentOutlines, outlineLimit),
    lockedIds: findLockedOutlineIds([...outlinesById.values()], outlineLimit),
  }
}

const restoreArbitrary = fc
  .tuple(outlinesArbitrary, outlinesArbitrary, fc.constantFrom(2, 5, Infinity))
  .map(simulateRestore)

it('never locks an outline that was playable', () => {
  fc.assert(
    fc.property(
      restoreArbitrary,
      ({ currentIds, lockedIds, previousLockedIds }) => {
        expect(lockedIds.filter((id) => currentIds.includes(id))).toEqual(
          previousLockedIds
        )
      }
    ),
    PARAMETERS
  )
})

it('previews as locked exactly the new outlines that arrive locked', () => {
  fc.assert(
    fc.property(restoreArbitrary, ({ currentIds, items, lockedIds }) => {
      const previewedIds = items
        .filter(({ status }) => status === 'locked')
        .map(({ outline }) => outline.id)

      expect(new Set(previewedIds)).toEqual(
        new Set(lockedIds.filter((id) => !currentIds.includes(id)))
      )
    }),
    PARAMETERS
  )
})
