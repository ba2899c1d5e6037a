// Word stores Wingdings and Symbol characters in the private use area.
const WORD_SYMBOLS: Record<string, string | undefined> = {
  '\uf0df': '←',
  '\uf0e0': '→',
  '\uf0e1': '↑',
  '\uf0e2': '↓',
  '\uf0e7': '←',
  '\uf0e8': '→',
  '\uf0ef': '←',
  '\uf0f0': '→',
  '\uf0f3': '↔',
  '\uf0ab': '↔',
  '\uf0ac': '←',
  '\uf0ad': '↑',
  '\uf0ae': '→',
  '\uf0af': '↓',
  '\uf0de': '→',
  '\uf044': 'Δ',
  '\uf050': 'Π',
  '\uf070': 'π',
  '\uf0b9': '≠',
}

// With the u flag, the surrogate range matches only unpaired surrogates.
const UNPRINTABLE_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u2060\ud800-\udfff\ue000-\uf8ff\ufeff\ufffc]/gu
const SEPARATOR_PATTERN = /[\s\p{Cc}]+/gu
// Most rows are already clean, and one test is faster than two replacements.
const PRINTABLE_TEXT_PATTERN = /^[ -~\u00a1-\u00ac\u00ae-\u03ff\u2010-\u2027]*$/

/** Returns `text` as one trimmed line of printable characters. */
export function cleanText(text: string): string {
  if (PRINTABLE_TEXT_PATTERN.test(text) && !/ {2}/.test(text))
    return text.trim()
  return text
    .replace(UNPRINTABLE_PATTERN, (character) => WORD_SYMBOLS[character] ?? '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim()
}

/** Cleans after slicing, because the slice can split a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return cleanText(text.trimStart().slice(0, maxLength))
}
