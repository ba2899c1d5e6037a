import { z } from 'zod'
import { abbreviationPairSchema } from '@/features/abbreviations/abbreviationSchema'
import { MAX_ROW_COUNT, MAX_ROW_LEVEL } from '@/features/import/importLimits'
import { titleSchema } from '@/features/outlines/titleSchema'
import {
  delaySecSchema,
  settingsSchema,
  speedSchema,
} from '@/features/settings/settings'

export const BACKUP_FORMAT = 'obiter-backup'
export const BACKUP_VERSION = 1
export const MAX_BACKUP_SIZE_BYTES = 100 * 1024 * 1024

const indexSchema = z.int().nonnegative()

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length
}

const rowSchema = z.object({
  id: z.string(),
  text: z.string().min(1),
  level: indexSchema.max(MAX_ROW_LEVEL),
  isExcluded: z.boolean(),
  isCollapsed: z.boolean(),
})

const rowListSchema = z
  .array(rowSchema)
  .min(1)
  .max(MAX_ROW_COUNT)
  .refine(
    (rows) =>
      rows.every(
        ({ level }, index) => level <= (rows[index - 1]?.level ?? -1) + 1
      ),
    'A row level exceeds the previous level by more than 1'
  )
  .refine(hasUniqueIds, 'Row ids are not unique')

const outlineSchema = z
  .object({
    id: z.string().min(1),
    title: titleSchema,
    hasCustomTitle: z.boolean(),
    fileName: z.string(),
    format: z.enum(['opml', 'txt', 'md', 'docx']),
    source: z.enum(['file', 'dropbox']),
    dropboxFileId: z.string().nullable(),
    dropboxPath: z.string().nullable(),
    dropboxRev: z.string().nullable(),
    isRemovedInDropbox: z.boolean(),
    coverColorIndex: indexSchema,
    createdAt: z.int(),
    updatedAt: z.int(),
    lastPlayedAt: z.int().nullable(),
    lastRowIndex: indexSchema.nullable(),
    isFinished: z.boolean(),
    loopRowIndex: indexSchema.nullable(),
    speedOverride: speedSchema.nullable(),
    delayOverrideSec: delaySecSchema.nullable(),
    rows: rowListSchema,
  })
  .refine(
    ({ lastRowIndex, loopRowIndex, rows }) =>
      Math.max(lastRowIndex ?? 0, loopRowIndex ?? 0) < rows.length,
    'lastRowIndex or loopRowIndex is outside rows'
  )

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
})

/** Parsing drops every field that is not listed here. */
export const backupSchema = backupHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
  abbreviationEdits: z.array(
    abbreviationPairSchema.extend({ id: z.string(), isDeleted: z.boolean() })
  ),
  outlines: z
    .array(outlineSchema)
    .refine(hasUniqueIds, 'Outline ids are not unique'),
})

export type Backup = z.infer<typeof backupSchema>
export type BackupOutline = z.infer<typeof outlineSchema>
