import {
  createTestDocument,
  getRowByText,
  TORTS_LINES,
} from '../../../test/support/outlines'
import { formatBreadcrumb, getBreadcrumb, shortenHeading } from './breadcrumb'

it('lists the ancestors, outermost first', () => {
  const document = createTestDocument(TORTS_LINES)

  expect(getBreadcrumb(document.rows, getRowByText(document, 'Custom'))).toBe(
    'Negligence › Breach'
  )
})

it('shortens a long heading without splitting a surrogate pair', () => {
  expect(shortenHeading('📘'.repeat(41))).toBe(`${'📘'.repeat(40)}…`)
})

it('keeps the first and the nearest headings of a long path', () => {
  expect(formatBreadcrumb(['A', 'B', 'C', 'D', 'E'])).toBe('A › … › D › E')
})
