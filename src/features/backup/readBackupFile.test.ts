import { FileTooLargeError } from '@/services/FileTransfer'
import { readBackupText } from '../../../test/support/backups'
import { createPopulatedApp } from '../../../test/support/createPopulatedApp'
import type { Backup } from './backupSchema'
import { createBackupFile } from './createBackupFile'
import { readBackupFile } from './readBackupFile'

let backupText: string

beforeAll(async () => {
  const { features } = await createPopulatedApp()
  backupText = (await createBackupFile(features)).text
})

it('accepts a backup that an editor saved with a byte order mark', async () => {
  const backup = await readBackupText(`\ufeff${backupText}`)

  expect(backup.outlines).toHaveLength(2)
})

it.each(['', 'Duty\nBreach', '{"outlines":[]}', 'null'])(
  'rejects %j as not a backup',
  async (text) => {
    await expect(readBackupText(text)).rejects.toMatchObject({
      code: 'notBackup',
    })
  }
)

it('rejects a truncated backup as damaged', async () => {
  await expect(readBackupText(backupText.slice(0, -10))).rejects.toMatchObject({
    code: 'damaged',
  })
})

it('rejects a backup of a newer version', async () => {
  await expect(
    readBackupText('{"format":"obiter-backup","version":99}')
  ).rejects.toMatchObject({ code: 'newerVersion' })
})

it('rejects a file over the size limit', async () => {
  const readBytes = () => Promise.reject(new FileTooLargeError(2, 1))

  await expect(
    readBackupFile({ fileName: 'Lecture.mov', readBytes })
  ).rejects.toMatchObject({ code: 'tooLarge' })
})

it.each<[string, (backup: Backup) => unknown]>([
  ['no rows', ({ outlines }) => (outlines[0].rows = [])],
  ['a skipped level', ({ outlines }) => (outlines[0].rows[1].level = 2)],
  ['a repeated row', ({ outlines: [{ rows }] }) => rows.push(rows[0])],
  ['a repeated outline', ({ outlines }) => outlines.push(outlines[0])],
  ['a position past the end', ({ outlines }) => (outlines[0].lastRowIndex = 2)],
  ['a loop past the end', ({ outlines }) => (outlines[0].loopRowIndex = 2)],
  ['a speed out of range', ({ outlines }) => (outlines[0].speedOverride = 9)],
  ['an empty title', ({ outlines }) => (outlines[0].title = '')],
  ['an empty short', (backup) => (backup.abbreviationEdits[0].short = '')],
])('rejects a backup with %s as damaged', async (_, damageBackup) => {
  const backup = JSON.parse(backupText)
  damageBackup(backup)

  await expect(readBackupText(JSON.stringify(backup))).rejects.toMatchObject({
    code: 'damaged',
  })
})
