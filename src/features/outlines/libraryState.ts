import type { Outline } from './Outline'
import type { OutlineDocument } from './OutlineDocument'

export type LibraryState = {
  outlines: Outline[]
  /** The outlines whose rows are in memory, by outline id. */
  documents: Partial<Record<string, OutlineDocument>>
}

export function findOutline(
  { outlines }: LibraryState,
  outlineId: string | undefined
): Outline | undefined {
  return outlines.find(({ id }) => id === outlineId)
}

/** Adds or replaces `outline`, in its open document too. */
export function putOutline(
  state: LibraryState,
  outline: Outline
): LibraryState {
  const outlines = findOutline(state, outline.id)
    ? state.outlines.map((other) => (other.id === outline.id ? outline : other))
    : [...state.outlines, outline]
  const document = state.documents[outline.id]
  const documents = {
    ...state.documents,
    [outline.id]: document && { ...document, outline },
  }
  return { outlines, documents }
}

/** Adds or replaces the outline, and keeps its rows only if it is open. */
export function putDocument(
  state: LibraryState,
  document: OutlineDocument
): LibraryState {
  const { id } = document.outline
  const documents = {
    ...state.documents,
    [id]: state.documents[id] && document,
  }
  return putOutline({ ...state, documents }, document.outline)
}

export function removeOutline(
  state: LibraryState,
  outlineId: string
): LibraryState {
  return {
    outlines: state.outlines.filter(({ id }) => id !== outlineId),
    documents: { ...state.documents, [outlineId]: undefined },
  }
}
