import type { OutlineFormat } from '@/features/import/parseOutlineFile'

/** Values derived from the rows and stored, so that lists read no rows. */
export type OutlineTotals = {
  rowCount: number
  playableRowCount: number
  playableCharacterCount: number
  remainingRowCount: number
  remainingCharacterCount: number
  lastRowBreadcrumb: string
}

/** Timestamps are epoch milliseconds. */
export type OutlineFields = {
  id: string
  title: string
  hasCustomTitle: boolean
  fileName: string
  format: OutlineFormat
  source: 'file' | 'dropbox'
  dropboxFileId: string | null
  dropboxPath: string | null
  dropboxRev: string | null
  isRemovedInDropbox: boolean
  coverColorIndex: number
  createdAt: number
  updatedAt: number
  lastPlayedAt: number | null
  lastRowIndex: number | null
  isFinished: boolean
  loopRowIndex: number | null
  speedOverride: number | null
  delayOverrideSec: number | null
}

export type Outline = OutlineFields & OutlineTotals
