// Requiring YAML lines keeps the text between two horizontal rules.
const FRONT_MATTER_PATTERN =
  /^\s*---[ \t]*\n(?=[\w -]+:)(?:.*\n){1,200}?(?:---|\.\.\.)[ \t]*(?:\n|$)/
const OBSIDIAN_COMMENT_PATTERN = /^%%\n[^%]*\n%%$|%%[^%\n]*%%/gm
// Google Docs writes a link to the heading, with a tab before the page number.
const CONTENTS_ENTRY_PATTERN = /^\[.*\t\d+\**\]\(#\S*\) *$/gm

/** Splits instead of matching, which stays linear when comments never close. */
function removeHtmlComments(markdown: string): string {
  const [firstPart, ...otherParts] = markdown.split('<!--')
  const visibleParts = otherParts.map((part) => {
    const endIndex = part.indexOf('-->')
    return endIndex === -1 ? `\\<!--${part}` : part.slice(endIndex + 3)
  })
  return firstPart + visibleParts.join('')
}

/** Removes front matter, comments and the table of contents. */
export function removeMetadata(markdown: string): string {
  return removeHtmlComments(markdown.replace(FRONT_MATTER_PATTERN, ''))
    .replace(OBSIDIAN_COMMENT_PATTERN, '')
    .replace(CONTENTS_ENTRY_PATTERN, '')
}
