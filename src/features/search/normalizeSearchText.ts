const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '∆': 'Δ',
  // The only letter whose lowercase form is longer than itself.
  İ: 'i',
}
const EQUIVALENT_PATTERN = new RegExp(
  `[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`,
  'g'
)

/**
 * Folds letter case and typographic variants. The length never changes, so an
 * offset into the result is also an offset into `text`. Results are stored in
 * `outlineRows.searchText`, so a change here needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(
      EQUIVALENT_PATTERN,
      (character) => EQUIVALENT_CHARACTERS[character]
    )
    .toLowerCase()
}
