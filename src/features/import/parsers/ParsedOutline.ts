export type OutlineFormat = 'opml' | 'txt' | 'md' | 'docx'

export type ParsedRow = { text: string; level: number }

export type ParsedOutline = {
  title: string
  format: OutlineFormat
  /** In document order. The first level is 0 and each step is at most +1. */
  rows: ParsedRow[]
}
