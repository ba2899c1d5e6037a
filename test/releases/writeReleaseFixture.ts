import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { createBackupFile } from '@/features/backup/createBackupFile'
import { APP_VERSION } from '@/utils/appVersion'
import { createPopulatedApp } from '../support/createPopulatedApp'
import { getReleasePaths } from './releaseFiles'

// Run once for each release. Jest runs it because the fakes need Jest:
// npx jest --testMatch '**/writeReleaseFixture.ts'
it(`writes the stored data of release ${APP_VERSION}`, async () => {
  const { features, services } = await createPopulatedApp()
  const keyValues = Object.fromEntries(services.keyValueStorage.values)
  const paths = getReleasePaths(APP_VERSION)

  // This throws if the directory exists, since a released fixture never changes.
  mkdirSync(paths.directory)
  writeFileSync(paths.backup, (await createBackupFile(features)).text)
  writeFileSync(paths.keyValues, JSON.stringify(keyValues, null, 2))
  writeFileSync(paths.database, services.database.connection.export())

  expect(readdirSync(paths.directory)).toHaveLength(3)
})
