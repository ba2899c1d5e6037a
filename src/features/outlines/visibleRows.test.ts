import { createTestDocument } from '../../../test/support/outlines'
import { setRowsCollapsed } from './documentEdits'
import { findVisibleIndex, findVisibleRows } from './visibleRows'

const document = createTestDocument([
  'Duty',
  'Breach',
  '\tCustom',
  '\t\tTrade',
  'Damages',
])
const { rows } = setRowsCollapsed(document, [document.rows[1]], true)

it('hides every descendant of a collapsed section', () => {
  expect(findVisibleRows(rows).map(({ text }) => text)).toEqual([
    'Duty',
    'Breach',
    'Damages',
  ])
})

it('maps a hidden row to the section that hides it', () => {
  const visibleRows = findVisibleRows(rows)

  expect(rows.map(({ index }) => findVisibleIndex(visibleRows, index))).toEqual(
    [0, 1, 1, 1, 2]
  )
})
