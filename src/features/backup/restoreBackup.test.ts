import {
  createFakeServices,
  restartServices,
} from '../../../test/fakes/createFakeServices'
import { readUserData, restoreBackupText } from '../../../test/support/backups'
import { createPopulatedApp } from '../../../test/support/createPopulatedApp'
import { flushPromises } from '../../../test/support/flushPromises'
import { interruptServices } from '../../../test/support/interruptServices'
import {
  describeLibrary,
  excludeRow,
  getTitles,
} from '../../../test/support/libraryContent'
import { startFeatures } from '../../../test/support/startFeatures'
import { createBackupFile } from './createBackupFile'

/** Backs up a populated app, the source, and starts an empty one, the target. */
async function createBackupFixture() {
  const { cloudFolder, features: source } = await createPopulatedApp()
  const { text } = await createBackupFile(source)
  const services = { ...(await createFakeServices()), cloudFolder }
  return { source, text, services, target: await startFeatures(services) }
}

it('restores to an equal library', async () => {
  const { source, target, text } = await createBackupFixture()

  await restoreBackupText(target, text)

  expect(await readUserData(target)).toEqual(await readUserData(source))
})

it.each([
  [false, 'Contracts: Offer (excluded), Acceptance (excluded)'],
  [true, 'Contracts: Offer (excluded), Acceptance'],
])(
  'with shouldReplaceExisting %s leaves "%s"',
  async (shouldReplaceExisting, expected) => {
    const { source, text } = await createBackupFixture()
    await excludeRow(source.library, 'Contracts', 'Acceptance')

    await restoreBackupText(source, text, { shouldReplaceExisting })

    expect((await describeLibrary(source.library))[0]).toBe(expected)
  }
)

it('leaves settings and abbreviations alone when asked to', async () => {
  const { target, text } = await createBackupFixture()
  const { abbreviations, settings } = await readUserData(target)

  await restoreBackupText(target, text, { shouldRestoreSettings: false })

  expect(await readUserData(target)).toMatchObject({ abbreviations, settings })
})

it('replaces only the abbreviations whose short is in the backup', async () => {
  const { target, text } = await createBackupFixture()
  await target.abbreviations.savePair({ short: 'ZOD', spoken: 'zoning order' })
  await target.abbreviations.savePair({
    short: 'QCD',
    spoken: 'quitclaim deed',
  })

  await restoreBackupText(target, text)

  const { abbreviations } = await readUserData(target)
  expect(abbreviations.filter(({ isBuiltIn }) => !isBuiltIn)).toMatchObject([
    { spoken: 'quitclaim deed' },
    { spoken: 'zone of danger' },
  ])
})

describe('on a new phone with the same Dropbox', () => {
  it('continues a restored outline when Dropbox connects afterward', async () => {
    const { services, target, text } = await createBackupFixture()
    await restoreBackupText(target, text)
    services.cloudFolder.writeFile('/Contracts.txt', 'Offer\nConsideration')

    await target.dropbox.connectAccount()

    expect((await describeLibrary(target.library))[0]).toBe(
      'Contracts: Offer (excluded), Consideration'
    )
  })

  it('adds no second outline for a file that was synced first', async () => {
    const { target, text } = await createBackupFixture()
    await target.dropbox.connectAccount()

    await restoreBackupText(target, text, { shouldReplaceExisting: true })

    expect(getTitles(target.library)).toEqual(['Contracts', 'Torts I'])
  })
})

describe.each(['failure', 'kill'] as const)('after a %s', (type) => {
  async function interruptRestoreAndRestart(callIndex: number) {
    const { services, source, target, text } = await createBackupFixture()
    const previousData = await readUserData(target)
    const { restoreServices } = interruptServices(services, type, callIndex)
    restoreBackupText(target, text).catch(() => {})
    await flushPromises()
    restoreServices()

    const restarted = await startFeatures(await restartServices(services))
    return {
      previousData,
      backupData: await readUserData(source),
      data: await readUserData(restarted),
    }
  }

  it('in the transaction, nothing is restored', async () => {
    const { data, previousData } = await interruptRestoreAndRestart(0)

    expect(data).toEqual(previousData)
  })

  it.each([
    ['copying', 1],
    ['clearing', 2],
  ])(
    'in %s the pending settings, everything is restored',
    async (_, callIndex) => {
      const { backupData, data } = await interruptRestoreAndRestart(callIndex)

      expect(data).toEqual(backupData)
    }
  )
})
