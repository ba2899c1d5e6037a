import type { Outline } from '@/features/outlines/Outline'
import { compareRecency } from '@/features/subscription/quota'

// Browsers and mail apps save a second "Torts.docx" as "Torts (1).docx".
const COPY_SUFFIX_PATTERN = / ?\(\d{1,2}\)(?=\.\w+$)/

function normalizeFileName(fileName: string): string {
  return fileName.normalize().toLowerCase().replace(COPY_SUFFIX_PATTERN, '')
}

/** Returns the most recently used outline that came from a file of this name. */
export function findReplaceableOutline(
  outlines: Outline[],
  fileName: string
): Outline | undefined {
  const candidates = outlines
    .filter(
      (outline) =>
        normalizeFileName(outline.fileName) === normalizeFileName(fileName)
    )
    .sort(compareRecency)
  return (
    candidates.find((outline) => outline.fileName === fileName) ?? candidates[0]
  )
}
