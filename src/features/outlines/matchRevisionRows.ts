import type { ParsedRow } from '@/features/import/parseOutlineFile'

import { pairSimilarSets } from './revisionMatching/pairSimilarSets'

type RowNode = {
  index: number
  text: string
  children: RowNode[]
  /** The index of the matching row in the other revision. */
  matchIndex: number | null
}

function buildTree(rows: ParsedRow[]): { roots: RowNode[]; nodes: RowNode[] } {
  const siblingsByLevel: RowNode[][] = [[]]
  const nodes = rows.map(({ text, level }, index) => {
    const node: RowNode = { index, text, children: [], matchIndex: null }
    siblingsByLevel[level].push(node)
    siblingsByLevel[level + 1] = node.children
    return node
  })
  return { roots: siblingsByLevel[0], nodes }
}

function groupByText(nodes: RowNode[]): Map<string, RowNode[]> {
  const groups = new Map<string, RowNode[]>()
  for (const node of nodes) {
    const group = groups.get(node.text)
    if (group) group.push(node)
    else groups.set(node.text, [node])
  }
  return groups
}

function linkNodes(previous: RowNode, next: RowNode) {
  previous.matchIndex = next.index
  next.matchIndex = previous.index
}

function isSection(node: RowNode): boolean {
  return node.children.length > 0
}

function isUnmatchedSection(node: RowNode): boolean {
  return node.matchIndex === null && isSection(node)
}

function collectChildTexts(section: RowNode): Set<string> {
  return new Set(section.children.map(({ text }) => text))
}

function collectLeafTexts(
  section: RowNode,
  texts = new Set<string>()
): Set<string> {
  for (const child of section.children) {
    if (isSection(child)) collectLeafTexts(child, texts)
    else texts.add(child.text)
  }
  return texts
}

function matchEqualTexts(previousNodes: RowNode[], nextNodes: RowNode[]) {
  const previousGroups = groupByText(previousNodes)
  groupByText(nextNodes).forEach((nextGroup, text) => {
    const previousGroup = previousGroups.get(text)
    if (!previousGroup) return

    const pairCount = Math.min(previousGroup.length, nextGroup.length)
    for (let occurrence = 0; occurrence < pairCount; occurrence += 1) {
      linkNodes(previousGroup[occurrence], nextGroup[occurrence])
    }
    if (!nextGroup.some(isSection)) return
    // The children of rows with equal text share one path.
    matchSiblings(
      previousGroup.flatMap(({ children }) => children),
      nextGroup.flatMap(({ children }) => children)
    )
  })
}

function matchRenamedSections(
  previousNodes: RowNode[],
  nextNodes: RowNode[],
  collectTexts: (section: RowNode) => Set<string>
) {
  const previousSections = previousNodes.filter(isUnmatchedSection)
  const nextSections = nextNodes.filter(isUnmatchedSection)
  if (previousSections.length === 0 || nextSections.length === 0) return

  pairSimilarSets(
    previousSections.map((section) => collectTexts(section)),
    nextSections.map((section) => collectTexts(section))
  ).forEach((previousIndex, nextIndex) => {
    if (previousIndex === null) return
    const previous = previousSections[previousIndex]
    const next = nextSections[nextIndex]
    linkNodes(previous, next)
    matchSiblings(
      previous.children.filter(({ matchIndex }) => matchIndex === null),
      next.children.filter(({ matchIndex }) => matchIndex === null)
    )
  })
}

function matchSiblings(previousNodes: RowNode[], nextNodes: RowNode[]) {
  matchEqualTexts(previousNodes, nextNodes)
  // Leaves identify a section even when its subheadings were renamed too.
  matchRenamedSections(previousNodes, nextNodes, collectLeafTexts)
  matchRenamedSections(previousNodes, nextNodes, collectChildTexts)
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
  const nextTree = buildTree(nextRows)
  matchSiblings(buildTree(previousRows).roots, nextTree.roots)
  return nextTree.nodes.map(({ matchIndex }) => matchIndex)
}
