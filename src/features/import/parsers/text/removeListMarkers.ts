import type { ParsedRow } from '../ParsedOutline'
import { removeBullet } from './bullets'
import { parseLabel } from './parseLabel'
import { type OpenList, resolveList } from './resolveList'

export type ListItem = {
  text: string
  hasLabel: boolean
  /** The number of labelled items that contain this one. */
  labelDepth: number
}

/** Removes one typed bullet or label from each row. */
export function removeListMarkers(rows: ParsedRow[]): ListItem[] {
  const labels = rows.map(({ text }) => parseLabel(text))
  let openLists: OpenList[] = []

  return rows.map(({ text, level }, index) => {
    openLists = openLists.filter(({ indentLevel }) => indentLevel <= level)
    const label = labels[index]
    const nextLabel = labels[index + 1]

    const list = label && resolveList(openLists, label, nextLabel, level)
    if (list) {
      openLists.length = list.depth
      openLists.push(list)
      return {
        text: text.slice(label.text.length + 1),
        hasLabel: true,
        labelDepth: list.depth,
      }
    }

    // A row before a restart of the outermost list is that list's heading.
    const isBeforeRestart =
      nextLabel !== undefined &&
      nextLabel.text === openLists[0]?.style &&
      level === openLists[0].indentLevel
    if (isBeforeRestart) openLists = []
    return {
      text: removeBullet(text),
      hasLabel: false,
      labelDepth: openLists.length,
    }
  })
}
