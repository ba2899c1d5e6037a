const LETTER_OR_DIGIT = /[\p{L}\p{M}\p{N}]/u

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text)
}

/** Replaces typographic apostrophes and spaces without changing any offset. */
export function normalizeTypography(text: string): string {
  return text.replace(/[‘’ʼ]/g, "'").replace(/[\u00a0\u202f]/g, ' ')
}
