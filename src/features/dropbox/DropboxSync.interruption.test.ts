import { restartServices } from '../../../test/fakes/createFakeServices'
import type { FakeCloudFolder } from '../../../test/fakes/FakeCloudFolder'
import { createDropboxFixture } from '../../../test/support/createDropboxFixture'
import { flushPromises } from '../../../test/support/flushPromises'
import {
  type InterruptionType,
  interruptServices,
} from '../../../test/support/interruptServices'
import {
  describeLibrary,
  excludeRow,
} from '../../../test/support/libraryContent'
import { startFeatures } from '../../../test/support/startFeatures'

/** Leaves an edit, a move, a removal and a new file waiting in Dropbox. */
async function createPendingChanges() {
  const fixture = await createDropboxFixture(
    {
      '/Contracts.txt': 'Offer',
      '/Property.txt': 'Easement',
      '/Torts.txt': 'Duty\nBreach',
    },
    'unlimited'
  )
  const { cloudFolder, library } = fixture
  await excludeRow(library, 'Torts', 'Duty')
  cloudFolder.writeFile('/Torts.txt', 'Duty\nDamages')
  cloudFolder.moveFile('/Contracts.txt', '/1L/Contracts.txt')
  cloudFolder.deletePath('/Property.txt')
  cloudFolder.writeFile('/Evidence.txt', 'Hearsay')
  return fixture
}

/**
 * Interrupts a sync at each of its service calls in turn, and returns the
 * library after the next launch for each.
 */
async function interruptEachCall(
  type: InterruptionType,
  changeFilesBeforeLaunch?: (cloudFolder: FakeCloudFolder) => void
) {
  const libraries = []
  for (let callIndex = 0; ; callIndex += 1) {
    const { cloudFolder, dropbox, services } = await createPendingChanges()
    const interruption = interruptServices(services, type, callIndex)
    void dropbox.syncFolder()
    await flushPromises()
    if (!interruption.wasInterrupted()) return libraries

    interruption.restoreServices()
    changeFilesBeforeLaunch?.(cloudFolder)
    const { library } = await startFeatures(await restartServices(services))
    libraries.push(library)
  }
}

describe.each(['failure', 'kill'] as const)(
  'after a %s at any step',
  (type) => {
    beforeEach(() => expect.hasAssertions())

    it('the next sync completes every change and keeps the exclusions', async () => {
      for (const library of await interruptEachCall(type)) {
        expect(await describeLibrary(library)).toEqual([
          'Contracts: Offer',
          'Property: Easement',
          'Torts: Duty (excluded), Damages',
          'Evidence: Hearsay',
        ])
      }
    })

    it('the next sync records the move and the removal', async () => {
      for (const library of await interruptEachCall(type)) {
        expect(library.getOutlines().slice(0, 2)).toMatchObject([
          { dropboxPath: '/1L/Contracts.txt', isRemovedInDropbox: false },
          { dropboxPath: '/Property.txt', isRemovedInDropbox: true },
        ])
      }
    })

    it('a new file that an editor then replaces is imported once', async () => {
      const libraries = await interruptEachCall(type, (cloudFolder) =>
        cloudFolder.writeFile('/Evidence.txt', 'Relevance', 'id:replacement')
      )

      for (const library of libraries) {
        expect((await describeLibrary(library)).slice(3)).toEqual([
          'Evidence: Relevance',
        ])
      }
    })
  }
)
