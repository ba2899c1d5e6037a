const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’]*/gu
const MINOR_WORDS = new Set(['a', 'an', 'and', 'for', 'of', 'the', 'to'])

/** Returns "To" for "Torts" and "CP" for "Civil Procedure". */
export function getMonogram(title: string): string {
  const [firstWord, secondWord] = (title.match(WORD_PATTERN) ?? [])
    .filter((word) => !MINOR_WORDS.has(word.toLowerCase()))
    .map((word) => [...word])

  if (!firstWord) return '§'
  if (secondWord) return (firstWord[0] + secondWord[0]).toUpperCase()
  return firstWord[0].toUpperCase() + (firstWord[1] ?? '').toLowerCase()
}
