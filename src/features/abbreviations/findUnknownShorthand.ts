export type UnknownShorthand = {
  short: string
  count: number
  exampleText: string
}

const MAX_RESULT_COUNT = 12

/** Returns the most frequent shorthand that is not in `knownShorts`. */
export function findUnknownShorthand(
  rowTexts: string[],
  knownShorts: Set<string>
): UnknownShorthand[] {
  const entries = new Map<string, UnknownShorthand>()
  for (const exampleText of rowTexts) {
    if (!/[a-z]/.test(exampleText)) continue
    for (const short of exampleText.match(/\b[A-Z]{2,5}\b/g) ?? []) {
      if (knownShorts.has(short) || /^[IVX]+$/.test(short)) continue
      const entry = entries.get(short) ?? { short, count: 0, exampleText }
      entry.count += 1
      entries.set(short, entry)
    }
  }
  return [...entries.values()]
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_RESULT_COUNT)
}
