/** The indexes of the sets that contain a text, in descending order. */
type SetIndexesByText = Map<string, number[]>

function buildTextIndex(sets: Set<string>[]): SetIndexesByText {
  const setIndexesByText: SetIndexesByText = new Map()
  for (let setIndex = sets.length - 1; setIndex >= 0; setIndex -= 1) {
    for (const text of sets[setIndex]) {
      const setIndexes = setIndexesByText.get(text)
      if (setIndexes) setIndexes.push(setIndex)
      else setIndexesByText.set(text, [setIndex])
    }
  }
  return setIndexesByText
}

/**
 * Each text votes only for the first unpaired set that contains it, which
 * keeps the search linear. A rare text outweighs a common one like "Holding".
 */
function findCandidateIndex(
  texts: Set<string>,
  setIndexesByText: SetIndexesByText,
  pairedIndexes: Set<number>
): number | null {
  const scores = new Map<number, number>()
  let bestIndex: number | null = null
  let bestScore = 0
  for (const text of texts) {
    const setIndexes = setIndexesByText.get(text) ?? []
    while (pairedIndexes.has(setIndexes[setIndexes.length - 1]))
      setIndexes.pop()
    const setIndex = setIndexes.at(-1)
    if (setIndex === undefined) continue

    const score = (scores.get(setIndex) ?? 0) + 1 / setIndexes.length
    scores.set(setIndex, score)
    if (score > bestScore) {
      bestIndex = setIndex
      bestScore = score
    }
  }
  return bestIndex
}

function hasMajorityOverlap(left: Set<string>, right: Set<string>): boolean {
  const sharedCount = [...left].filter((text) => right.has(text)).length
  const meanSize = (left.size + right.size) / 2
  return sharedCount > meanSize / 2
}

/**
 * Returns, for each of `nextSets`, the index of a previous set that shares most
 * of its texts, or null. No index is returned twice.
 */
export function pairSimilarSets(
  previousSets: Set<string>[],
  nextSets: Set<string>[]
): (number | null)[] {
  const setIndexesByText = buildTextIndex(previousSets)
  const pairedIndexes = new Set<number>()
  return nextSets.map((texts) => {
    const index = findCandidateIndex(texts, setIndexesByText, pairedIndexes)
    if (index === null || !hasMajorityOverlap(texts, previousSets[index]))
      return null
    pairedIndexes.add(index)
    return index
  })
}
