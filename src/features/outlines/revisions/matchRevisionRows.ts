import type { ParsedRow } from '@/features/import/parseOutlineFile'
import { createSectionFinder } from './createSectionFinder'
import { groupIndexesByText } from './groupIndexesByText'
import { RevisionTree } from './RevisionTree'

const UNMATCHED = -1

/** The rows that share one path in a revision. */
type Siblings = {
  tree: RevisionTree
  /** For every row of the revision, its index in the other revision. */
  matchIndexes: Int32Array
  indexes: number[]
}

function createRootSiblings(rows: ParsedRow[]): Siblings {
  const tree = new RevisionTree(rows)
  const matchIndexes = new Int32Array(rows.length).fill(UNMATCHED)
  return { tree, matchIndexes, indexes: tree.getRootIndexes() }
}

function getUnmatchedChildren(
  { tree, matchIndexes }: Siblings,
  parentIndexes: number[]
): Siblings {
  const indexes = parentIndexes
    .flatMap((index) => tree.getChildIndexes(index))
    .filter((index) => matchIndexes[index] === UNMATCHED)
  return { tree, matchIndexes, indexes }
}

function getUnmatchedSections({
  tree,
  matchIndexes,
  indexes,
}: Siblings): number[] {
  return indexes.filter(
    (index) => matchIndexes[index] === UNMATCHED && tree.isSection(index)
  )
}

function groupSiblings({ tree, indexes }: Siblings): Map<string, number[]> {
  return groupIndexesByText(indexes, (index) => [tree.getText(index)])
}

function matchEqualTexts(previous: Siblings, next: Siblings): void {
  const previousGroups = groupSiblings(previous)
  groupSiblings(next).forEach((nextGroup, text) => {
    const previousGroup = previousGroups.get(text) ?? []
    const pairCount = Math.min(previousGroup.length, nextGroup.length)
    for (let occurrence = 0; occurrence < pairCount; occurrence += 1) {
      previous.matchIndexes[previousGroup[occurrence]] = nextGroup[occurrence]
      next.matchIndexes[nextGroup[occurrence]] = previousGroup[occurrence]
    }
    if (!nextGroup.some((index) => next.tree.isSection(index))) return
    // The children of rows with equal text share one path.
    matchSiblings(
      getUnmatchedChildren(previous, previousGroup),
      getUnmatchedChildren(next, nextGroup)
    )
  })
}

function matchRenamedSections(
  previous: Siblings,
  next: Siblings,
  getTexts: (tree: RevisionTree, sectionIndex: number) => Set<string>
): void {
  const nextSections = getUnmatchedSections(next)
  if (nextSections.length === 0) return

  const previousSections = getUnmatchedSections(previous)
  const findSection = createSectionFinder(
    previousSections.map((index) => getTexts(previous.tree, index))
  )
  for (const nextIndex of nextSections) {
    const sectionIndex = findSection(getTexts(next.tree, nextIndex))
    if (sectionIndex === null) continue

    const previousIndex = previousSections[sectionIndex]
    previous.matchIndexes[previousIndex] = nextIndex
    next.matchIndexes[nextIndex] = previousIndex
    matchSiblings(
      getUnmatchedChildren(previous, [previousIndex]),
      getUnmatchedChildren(next, [nextIndex])
    )
  }
}

function matchSiblings(previous: Siblings, next: Siblings): void {
  if (previous.indexes.length === 0 || next.indexes.length === 0) return

  matchEqualTexts(previous, next)
  // Leaves identify a section even when its subheadings were renamed too.
  matchRenamedSections(previous, next, (tree, index) =>
    tree.getLeafTexts(index)
  )
  matchRenamedSections(previous, next, (tree, index) =>
    tree.getChildTexts(index)
  )
}

/**
 * Returns, for each of `nextRows`, the index of the previous row that it
 * continues, or null for new material. Rows match by text, path and occurrence.
 * A renamed section matches when most of its content does.
 */
export function matchRevisionRows(
  previousRows: ParsedRow[],
  nextRows: ParsedRow[]
): (number | null)[] {
  const next = createRootSiblings(nextRows)
  matchSiblings(createRootSiblings(previousRows), next)
  return Array.from(next.matchIndexes, (index) =>
    index === UNMATCHED ? null : index
  )
}
