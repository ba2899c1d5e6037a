export type RowFields = {
  id: string
  text: string
  level: number
  /** The row's own flag; an excluded ancestor also keeps it from playing. */
  isExcluded: boolean
  isCollapsed: boolean
}

/** Rows are a flat array in document order, so a section is an index range. */
export type Row = RowFields & {
  index: number
  parentIndex: number | null
  /** The index after the row's last descendant. */
  endIndex: number
}
