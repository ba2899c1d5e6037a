import { readdirSync, readFileSync } from 'node:fs'
import { APP_VERSION } from '@/utils/appVersion'
import { createFakeServices } from '../fakes/createFakeServices'
import { openFakeDatabase } from '../fakes/FakeDatabase'
import { restoreBackupText } from '../support/backups'
import { getFileStatuses } from '../support/createDropboxFixture'
import { describeLibrary, readDocuments } from '../support/libraryContent'
import { startFeatures } from '../support/startFeatures'
import { getReleasePaths, RELEASES_DIRECTORY } from './releaseFiles'

const VERSIONS = readdirSync(RELEASES_DIRECTORY).filter((name) =>
  /^\d/.test(name)
)

/** Launches offline, at the time of the release, so that nothing is refreshed. */
async function launchWithStoredData(version: string) {
  const paths = getReleasePaths(version)
  const services = await createFakeServices()
  services.database = await openFakeDatabase(readFileSync(paths.database))
  const keyValues = JSON.parse(readFileSync(paths.keyValues, 'utf8'))
  for (const [key, value] of Object.entries<string>(keyValues)) {
    services.keyValueStorage.values.set(key, value)
  }
  services.billing.errorCode = 'offline'
  services.cloudFolder.errorCode = 'offline'
  const { createdAt } = JSON.parse(readFileSync(paths.backup, 'utf8'))
  jest.setSystemTime(Date.parse(createdAt))
  return startFeatures(services)
}

async function launchAndRestoreBackup(version: string) {
  const features = await startFeatures(await createFakeServices())
  await restoreBackupText(
    features,
    readFileSync(getReleasePaths(version).backup, 'utf8')
  )
  return features
}

it('has a fixture of this version, from writeReleaseFixture.ts', () => {
  expect(VERSIONS).toContain(APP_VERSION)
})

describe.each(VERSIONS)('release %s', (version) => {
  describe.each([
    ['stored data', launchWithStoredData],
    ['backup', launchAndRestoreBackup],
  ])('%s', (_, launchApp) => {
    it('keeps the rows and exclusions', async () => {
      const { library } = await launchApp(version)

      expect(await describeLibrary(library)).toEqual([
        'Contracts: Offer (excluded), Acceptance',
        'Torts I: Duty, ∆ owes π “due care”, Rescue, Breach, Custom (excluded)',
      ])
    })

    it('keeps the tree and its collapsed sections', async () => {
      const { library } = await launchApp(version)

      const [, { rows }] = await readDocuments(library)

      expect(rows).toMatchObject([
        { level: 0, isCollapsed: false },
        { level: 1 },
        { level: 1 },
        { level: 0, isCollapsed: true },
        { level: 1 },
      ])
    })

    it('keeps the source, position, loop and pace of each outline', async () => {
      const { library } = await launchApp(version)

      expect(library.getOutlines()).toMatchObject([
        { source: 'dropbox', dropboxPath: '/Contracts.txt' },
        {
          source: 'file',
          lastRowIndex: 2,
          loopRowIndex: 0,
          speedOverride: 1.5,
          delayOverrideSec: 3,
        },
      ])
    })

    it('keeps the abbreviation edits', async () => {
      const { abbreviations } = await launchApp(version)

      const { expandText } = abbreviations.store.getState()

      expect(expandText('no K in the ZOD').spokenText).toBe(
        'no K in the zone of danger'
      )
    })

    it('keeps the settings', async () => {
      const { settings } = await launchApp(version)

      expect(settings.store.getState()).toMatchObject({
        speed: 1.25,
        delaySec: 2,
        voiceId: 'ava',
        expandAbbreviations: false,
        isQuizEnabled: true,
        thinkingSec: 6,
      })
    })
  })

  it('keeps the cached entitlement', async () => {
    const { subscription } = await launchWithStoredData(version)

    expect(subscription.getOutlineLimit()).toBe(5)
  })

  it('keeps the Dropbox link and its files', async () => {
    const features = await launchWithStoredData(version)

    expect(features.dropbox.findActiveLink()?.cursor).toBe('1')
    expect(getFileStatuses(features)).toEqual({ '/Contracts.txt': 'upToDate' })
  })

  it('keeps the cached tutorials', async () => {
    const { tutorialCache } = await launchWithStoredData(version)

    expect(tutorialCache.store.getState().tutorials).toMatchObject([
      { title: 'Getting started' },
    ])
  })
})
