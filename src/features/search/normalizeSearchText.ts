const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '∆': 'Δ',
}
const EQUIVALENT_PATTERN = new RegExp(
  `[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`,
  'g'
)
// Includes İ, the only letter whose lowercase form is longer than itself.
const ACCENTED_LATIN_LETTER_PATTERN = /[\u00c0-\u017f]/g

/**
 * Folds case, accents and typographic variants. The length never changes, so an
 * offset into the result is also an offset into `text`. Results are stored in
 * `outlineRows.searchText`, so a change here needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(
      EQUIVALENT_PATTERN,
      (character) => EQUIVALENT_CHARACTERS[character]
    )
    .replace(
      ACCENTED_LATIN_LETTER_PATTERN,
      (letter) => letter.normalize('NFD')[0]
    )
    .toLowerCase()
}
