// Characters that also occur in prose are bullets only before a space, except
// for a hyphen directly before a word. Word exports its hollow bullet as "o".
const BULLET_PATTERN =
  /^(?:[•◦▪▫‣⁃∙·●○■□◆◇❖➢➤►▶▸✓✔☐☑☒] ?|[-*+–—o] |-(?=[A-Za-z]))/
const DECORATION_PATTERN = /^(?:o|[-*+–—_=~•◦▪▫‣⁃∙·●○■□◆◇❖➢➤►▶▸─━═ ]*)$/

export function hasBullet(text: string): boolean {
  return BULLET_PATTERN.test(text)
}

export function removeBullet(text: string): string {
  return text.replace(BULLET_PATTERN, '')
}

/** Tells whether clean text is empty, only a bullet or a horizontal rule. */
export function isBlankLine(text: string): boolean {
  return DECORATION_PATTERN.test(text)
}
