/** Lists each index under each of its texts, in the order of `indexes`. */
export function groupIndexesByText(
  indexes: number[],
  getTexts: (index: number) => Iterable<string>
): Map<string, number[]> {
  const groups = new Map<string, number[]>()
  for (const index of indexes) {
    for (const text of getTexts(index)) {
      const group = groups.get(text)
      if (group) group.push(index)
      else groups.set(text, [index])
    }
  }
  return groups
}
