import { createPopulatedApp } from '../../../test/support/createPopulatedApp'
import { createBackupFile } from './createBackupFile'

it('names the file after the local date', async () => {
  const { features } = await createPopulatedApp()
  jest.setSystemTime(new Date(2027, 0, 9, 23, 30))

  const { fileName } = await createBackupFile(features)

  expect(fileName).toBe('obiter-backup-2027-01-09.json')
})

it('holds nothing of the Dropbox link or the entitlement', async () => {
  const { features } = await createPopulatedApp()

  const { text } = await createBackupFile(features)

  expect(text).not.toMatch(
    /token|cursor|account|example\.com|entitlement|tier|monthly/i
  )
})
