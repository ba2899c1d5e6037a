// Each pattern captures the text inside its markup. A Markdown parser would
// also change the rows of outliners that store plain text.
const MARKUP_PATTERNS = [
  /!?\[([^[\]]*)\]\(https?:[^\s()]*(?:\([^\s()]*\)[^\s()]*)?\)/g,
  /`([^\s`][^`]*)`/g,
  /==([^\s=][^=]*)==/g,
  /~~([^\s~][^~]*)~~/g,
  /\b__([^\s_][^_]*)__\b/g,
  /\*\*([^\s*][^*]*)\*\*/g,
  // A single delimiter needs word boundaries, which "P*L" and "at *3" lack.
  /(?<![\w*])\*([A-Za-z][^*]*[^\s*])\*(?![\w*])/g,
  /\b_([A-Za-z][^_]*[^\s_])_\b/g,
]

/** Removes the inline Markdown that Dynalist and Logseq write. */
export function removeMarkdown(markdown: string): string {
  return MARKUP_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '$1'),
    markdown
  )
}
