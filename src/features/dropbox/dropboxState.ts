import { z } from 'zod'
import type { OutlineParseErrorCode } from '@/features/import/OutlineParseError'
import { PersistedState } from '@/features/storage/PersistedState'
import type { KeyValueStorage } from '@/services/KeyValueStorage'

type FileFailureCode = OutlineParseErrorCode | 'downloadFailed'

const trackedFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  path: z.string(),
  pathLower: z.string(),
  revision: z.string(),
  sizeBytes: z.number(),
  isRemoved: z.boolean(),
  /** Stays set after the outline is deleted, so that it does not return. */
  outlineId: z.string().nullable(),
  /** The rows that `revision` changed. */
  changedRowCount: z.number(),
  /** Why `revision` could not be imported. */
  failure: z
    .object({
      code: z.custom<FileFailureCode>((code) => typeof code === 'string'),
      lineNumber: z.number().optional(),
    })
    .nullable(),
})

const linkSchema = z.object({
  accountLabel: z.string(),
  directoryLabel: z.string(),
  cursor: z.string().nullable(),
  lastSyncAt: z.number().nullable(),
  status: z.enum(['connected', 'expired', 'error']),
})

const dropboxStateSchema = z.object({
  link: linkSchema.nullable(),
  // These two outlive a disconnect, so that reconnecting resumes the sync.
  accountId: z.string().nullable(),
  files: z.array(trackedFileSchema),
})

export type TrackedFile = z.infer<typeof trackedFileSchema>
export type DropboxLink = z.infer<typeof linkSchema>
export type DropboxState = z.infer<typeof dropboxStateSchema>

export function createDropboxState(
  storage: KeyValueStorage
): PersistedState<DropboxState> {
  return new PersistedState({
    storage,
    key: 'dropbox.v1',
    schema: dropboxStateSchema,
    defaultState: { link: null, accountId: null, files: [] },
  })
}
