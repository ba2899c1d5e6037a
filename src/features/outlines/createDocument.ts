import uuid from 'react-native-uuid'
import type {
  ParsedOutline,
  ParsedRow,
} from '@/features/import/parseOutlineFile'
import type { OutlineFields } from './Outline'
import { buildDocument, type OutlineDocument } from './OutlineDocument'
import type { RowFields } from './Row'
import { buildRowTree } from './rowTree'

export type DropboxOrigin = Pick<
  OutlineFields,
  | 'source'
  | 'dropboxFileId'
  | 'dropboxPath'
  | 'dropboxRev'
  | 'isRemovedInDropbox'
>

/** A parsed file that is to become an outline or a new revision of one. */
export type OutlineRevision = ParsedOutline & {
  fileName: string
  hasCustomTitle: boolean
  dropboxOrigin?: DropboxOrigin
}

export function createRowFields({ text, level }: ParsedRow): RowFields {
  return { id: uuid.v4(), text, level, isExcluded: false, isCollapsed: false }
}

export function createDocument(
  revision: OutlineRevision,
  coverColorIndex: number
): OutlineDocument {
  const createdAt = Date.now()
  const fields: OutlineFields = {
    id: uuid.v4(),
    title: revision.title,
    hasCustomTitle: revision.hasCustomTitle,
    fileName: revision.fileName,
    format: revision.format,
    source: 'file',
    dropboxFileId: null,
    dropboxPath: null,
    dropboxRev: null,
    isRemovedInDropbox: false,
    ...revision.dropboxOrigin,
    coverColorIndex,
    createdAt,
    updatedAt: createdAt,
    lastPlayedAt: null,
    lastRowIndex: null,
    isFinished: false,
    loopRowIndex: null,
    speedOverride: null,
    delayOverrideSec: null,
  }
  return buildDocument(fields, buildRowTree(revision.rows.map(createRowFields)))
}
