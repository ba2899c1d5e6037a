import type { Row } from './Row'
import { getAncestors } from './rowTree'

const MAX_HEADING_COUNT = 4
const MAX_HEADING_LENGTH = 40

export function shortenHeading(text: string): string {
  const characters = [...text.slice(0, 2 * MAX_HEADING_LENGTH + 1)]
  if (characters.length <= MAX_HEADING_LENGTH) return text
  return `${characters.slice(0, MAX_HEADING_LENGTH).join('').trimEnd()}…`
}

/** A long path keeps its first heading and its nearest ones. */
export function formatBreadcrumb(headings: string[]): string {
  const shownHeadings =
    headings.length > MAX_HEADING_COUNT
      ? [headings[0], '…', ...headings.slice(2 - MAX_HEADING_COUNT)]
      : headings
  return shownHeadings.map(shortenHeading).join(' › ')
}

export function getBreadcrumb(rows: Row[], row: Row): string {
  return formatBreadcrumb(getAncestors(rows, row).map(({ text }) => text))
}
