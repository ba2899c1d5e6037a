const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/^\[(?:[ xX/-]|![\w-]+)\][+-]?(?: |$)/, ''], // [x] task, [!note] callout
  [/!\[\[[^[\]]*\]\]/g, ''], // ![[embedded file]]
  [/\[\[[^[\]|]*\|([^[\]|]*)\]\]/g, '$1'], // [[page|alias]]
  [/\[\[([^[\]#]+)#\^[\w-]+\]\]/g, '$1'], // [[page#^block]]
  [/\[\[([^[\]#]+)#([^[\]]+)\]\]/g, '$1, $2'], // [[page#heading]]
  [/\[\[#?([^[\]]*)\]\]/g, '$1'], // [[page]], [[#heading]]
  [/^\[\^[\w-]+\]:|\[\^[\w-]+\]/g, ''], // [^1] footnote
  [/==([^\s=][^=]*)==/g, '$1'], // ==highlight==
  [/ \^(?:[a-z\d]{6}|[a-z\d]+-[a-z\d-]+)$/, ''], // ^block identifier
  [/ ?\{#[^\s{}]+\}$/, ''], // {#heading-identifier}
]

/** Removes the syntax that Obsidian, Notion and Google Docs add to CommonMark. */
export function removeExtendedSyntax(line: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    line
  )
}
