import {
  createFakeServices,
  restartServices,
} from '../../../test/fakes/createFakeServices'
import { createDeferred } from '../../../test/support/createDeferred'
import {
  createDropboxFixture,
  getFileStatuses,
  TORTS_FILE,
} from '../../../test/support/createDropboxFixture'
import { flushPromises } from '../../../test/support/flushPromises'
import {
  describeLibrary,
  excludeRow,
  getOutlineId,
  getTitles,
} from '../../../test/support/libraryContent'
import { startFeatures } from '../../../test/support/startFeatures'

describe('connecting', () => {
  it('stays unconnected, with no error, when the browser is closed', async () => {
    const services = await createFakeServices()
    const { dropbox } = await startFeatures(services)
    services.cloudFolder.account = null

    await dropbox.connectAccount()

    expect(dropbox.findActiveLink()).toBeNull()
    expect(dropbox.activityStore.getState().errorCode).toBeNull()
  })

  it('continues the same outlines when the same account reconnects', async () => {
    const { cloudFolder, dropbox, library } =
      await createDropboxFixture(TORTS_FILE)
    await excludeRow(library, 'Torts', 'Duty')
    await dropbox.disconnectAccount()
    cloudFolder.writeFile('/Torts.txt', 'Duty\nDamages')

    await dropbox.connectAccount()

    expect(await describeLibrary(library)).toEqual([
      'Torts: Duty (excluded), Damages',
    ])
  })

  it('does not bring back a deleted outline on reconnecting', async () => {
    const { dropbox, library } = await createDropboxFixture(TORTS_FILE)
    await library.deleteOutline(getOutlineId(library, 'Torts'))
    await dropbox.disconnectAccount()

    await dropbox.connectAccount()

    expect(getTitles(library)).toEqual([])
  })

  it('does not overwrite an outline with the file of another account', async () => {
    const { cloudFolder, dropbox, library } =
      await createDropboxFixture(TORTS_FILE)
    await dropbox.disconnectAccount()
    cloudFolder.account = { ...cloudFolder.account!, accountId: 'account-2' }
    cloudFolder.writeFile('/Torts.txt', 'Nuisance', 'id:other')

    await dropbox.connectAccount()

    expect(await describeLibrary(library)).toEqual([
      'Torts: Duty, Breach',
      'Torts: Nuisance',
    ])
  })
})

describe('disconnecting', () => {
  it('forgets the token and the link', async () => {
    const { cloudFolder, dropbox } = await createDropboxFixture(TORTS_FILE)

    await dropbox.disconnectAccount()

    expect(cloudFolder.hasToken).toBe(false)
    expect(dropbox.state.store.getState().link).toBeNull()
  })

  it('keeps the imported outlines', async () => {
    const { dropbox, library } = await createDropboxFixture(TORTS_FILE)

    await dropbox.disconnectAccount()

    expect(getTitles(library)).toEqual(['Torts'])
  })

  it('is not undone by a sync that overlaps it', async () => {
    const { dropbox } = await createDropboxFixture(TORTS_FILE)

    await Promise.all([
      dropbox.syncFolder(),
      dropbox.disconnectAccount(),
      dropbox.syncFolder(),
    ])

    expect(dropbox.state.store.getState().link).toBeNull()
  })
})

describe('a failed sync', () => {
  it.each([
    ['offline', 'connected'],
    ['expired', 'expired'],
    ['serverError', 'error'],
  ] as const)(
    'with the code %s leaves the link %s',
    async (errorCode, status) => {
      const { cloudFolder, dropbox } = await createDropboxFixture(TORTS_FILE)
      cloudFolder.errorCode = errorCode

      await dropbox.syncFolder()

      expect(dropbox.state.store.getState().link?.status).toBe(status)
    }
  )

  it('keeps the file statuses', async () => {
    const { cloudFolder, dropbox, features } =
      await createDropboxFixture(TORTS_FILE)
    cloudFolder.errorCode = 'offline'

    await dropbox.syncFolder()

    expect(getFileStatuses(features)).toEqual({ '/Torts.txt': 'upToDate' })
  })

  it('keeps the cursor when a change cannot be stored', async () => {
    const { cloudFolder, dropbox, services } =
      await createDropboxFixture(TORTS_FILE)
    cloudFolder.writeFile('/Torts.txt', 'Duty')
    services.database.isDiskFull = true

    await dropbox.syncFolder()

    expect(dropbox.findActiveLink()?.cursor).toBe('1')
  })

  it('sends no request with an expired link, also after a restart', async () => {
    const { cloudFolder, dropbox, services } =
      await createDropboxFixture(TORTS_FILE)
    cloudFolder.errorCode = 'expired'
    await dropbox.syncFolder()
    cloudFolder.listingCount = 0

    await startFeatures(await restartServices(services))

    expect(cloudFolder.listingCount).toBe(0)
  })
})

describe('requests during a running sync', () => {
  async function requestSyncsDuringDownload() {
    const { cloudFolder, dropbox } = await createDropboxFixture({})
    const download = createDeferred<Uint8Array>()
    jest.spyOn(cloudFolder, 'download').mockReturnValueOnce(download.promise)
    cloudFolder.writeFile('/Torts.txt', 'Duty')
    void dropbox.syncFolder()
    await flushPromises()
    cloudFolder.listingCount = 0

    void dropbox.syncFolder()
    void dropbox.syncFolder()
    await flushPromises()
    return { cloudFolder, download }
  }

  it('wait for it', async () => {
    const { cloudFolder } = await requestSyncsDuringDownload()

    expect(cloudFolder.listingCount).toBe(0)
  })

  it('share one further sync', async () => {
    const { cloudFolder, download } = await requestSyncsDuringDownload()

    download.resolve(Uint8Array.from(Buffer.from('Duty')))
    await flushPromises()

    expect(cloudFolder.listingCount).toBe(1)
  })
})
