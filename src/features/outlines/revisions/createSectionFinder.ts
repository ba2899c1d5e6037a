import { groupIndexesByText } from './groupIndexesByText'

const MAX_CANDIDATE_COUNT = 3
const MIN_SIMILARITY = 0.5

/** The Dice coefficient: 1 for equal sets, 0 for disjoint ones. */
function calculateSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((text) => right.has(text)).length
  return (2 * sharedCount) / (left.size + right.size)
}

/**
 * Returns a function that gives the index of the set in `sectionTexts` that
 * shares most of the given texts, or null. It returns no index twice.
 */
export function createSectionFinder(
  sectionTexts: Set<string>[]
): (texts: Set<string>) => number | null {
  // Reversed, so that the first section of each text is on top of its stack.
  const stacksByText = groupIndexesByText(
    [...sectionTexts.keys()].reverse(),
    (index) => sectionTexts[index]
  )
  const foundIndexes = new Set<number>()

  // Each text scores only the first remaining section that contains it, which
  // keeps the search linear. A rare text outweighs a common one like "Holding".
  function findCandidateIndexes(texts: Set<string>): number[] {
    const scores = new Map<number, number>()
    for (const text of texts) {
      const stack = stacksByText.get(text) ?? []
      while (foundIndexes.has(stack[stack.length - 1])) stack.pop()
      const index = stack.at(-1)
      if (index !== undefined) {
        scores.set(index, (scores.get(index) ?? 0) + 1 / stack.length)
      }
    }
    return [...scores]
      .sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(([index]) => index)
  }

  return (texts) => {
    let bestIndex: number | null = null
    let bestSimilarity = MIN_SIMILARITY
    for (const index of findCandidateIndexes(texts)) {
      const similarity = calculateSimilarity(texts, sectionTexts[index])
      if (similarity > bestSimilarity) {
        bestIndex = index
        bestSimilarity = similarity
      }
    }
    if (bestIndex !== null) foundIndexes.add(bestIndex)
    return bestIndex
  }
}
