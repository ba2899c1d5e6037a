import type { Outline } from '@/features/outlines/Outline'
import type { TrackedFile } from './dropboxState'
import { findLinkedOutline } from './getFileStatus'

/** Records the id of an outline that was saved without updating `file`. */
export function linkOutline(
  outlines: Outline[],
  file: TrackedFile
): TrackedFile {
  const outline = findLinkedOutline(outlines, file)
  return outline ? { ...file, outlineId: outline.id } : file
}
