const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u
const WEB_ADDRESS_PATTERN = /<?\b(?:[a-z]{3,5}:\/\/|www\.|mailto:)\S+/gi
const EMAIL_ADDRESS_PATTERN = /<?(?<![\w.+-])[\w.+-]+@[\w-]+\.\S+/g
const MASK_CHARACTER = '\ufffc'

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT_PATTERN.test(text)
}

/** Replaces typographic apostrophes, spaces and hyphens; no offset changes. */
export function normalizeTypography(text: string): string {
  return text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u2010\u2011]/g, '-')
}

/** Hides web and email addresses from the text rules; no offset changes. */
export function maskAddresses(text: string): string {
  const createMask = (address: string) => MASK_CHARACTER.repeat(address.length)
  return text
    .replace(WEB_ADDRESS_PATTERN, createMask)
    .replace(EMAIL_ADDRESS_PATTERN, createMask)
}
