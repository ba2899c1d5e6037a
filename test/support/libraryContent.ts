import { setRowsExcluded } from '@/features/outlines/documentEdits'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import { getRowByText } from './outlines'

export function getTitles(library: OutlineLibrary): string[] {
  return library.getOutlines().map(({ title }) => title)
}

export function getLockedTitles(library: OutlineLibrary): string[] {
  return library
    .getOutlines()
    .filter(({ id }) => library.isOutlineLocked(id))
    .map(({ title }) => title)
}

export function getOutlineId(library: OutlineLibrary, title: string): string {
  const outline = library.getOutlines().find((item) => item.title === title)
  if (!outline) throw new Error(`No outline has the title "${title}"`)
  return outline.id
}

export function readDocuments(library: OutlineLibrary) {
  return Promise.all(
    library.getOutlines().map(({ id }) => library.getDocument(id))
  )
}

/** Returns one line per outline, such as "Torts: Duty (excluded), Breach". */
export async function describeLibrary(library: OutlineLibrary) {
  return (await readDocuments(library)).map(({ outline, rows }) => {
    const texts = rows.map(({ text, isExcluded }) =>
      isExcluded ? `${text} (excluded)` : text
    )
    return `${outline.title}: ${texts.join(', ')}`
  })
}

export function excludeRow(
  library: OutlineLibrary,
  title: string,
  rowText: string
): Promise<void> {
  return library.editDocument(getOutlineId(library, title), (document) =>
    setRowsExcluded(document, [getRowByText(document, rowText)], true)
  )
}
