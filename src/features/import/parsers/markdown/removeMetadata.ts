// Requiring YAML lines keeps the text between two horizontal rules.
const FRONT_MATTER_PATTERN =
  /^\s*---[ \t]*\n(?=[\w -]+:)(?:.*\n){1,200}?(?:---|\.\.\.)[ \t]*(?:\n|$)/

/** Splits instead of matching, which stays linear when comments never close. */
function removeHtmlComments(markdown: string): string {
  const [firstPart, ...otherParts] = markdown.split('<!--')
  const visibleParts = otherParts.map((part) => {
    const endIndex = part.indexOf('-->')
    return endIndex === -1 ? `\\<!--${part}` : part.slice(endIndex + 3)
  })
  return firstPart + visibleParts.join('')
}

/** Removes front matter, HTML comments and Obsidian's %%comments%%. */
export function removeMetadata(markdown: string): string {
  const body = markdown.replace(FRONT_MATTER_PATTERN, '')
  return removeHtmlComments(body).replace(/^%%\n[^%]*\n%%$|%%[^%\n]*%%/gm, '')
}
