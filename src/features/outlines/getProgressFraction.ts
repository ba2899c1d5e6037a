import type { Outline } from './Outline'

export function getProgressFraction(outline: Outline): number {
  if (outline.isFinished) return 1
  if (outline.lastRowIndex === null) return 0
  return (outline.lastRowIndex + 1) / outline.rowCount
}
