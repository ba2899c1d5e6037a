import { CloudFolderError } from '@/services/CloudFolder'
import {
  createDropboxFixture,
  getFileStatuses,
  THREE_FILES,
  TORTS_FILE,
} from '../../../test/support/createDropboxFixture'
import { flushPromises } from '../../../test/support/flushPromises'
import {
  describeLibrary,
  getOutlineId,
  getTitles,
} from '../../../test/support/libraryContent'

const MALFORMED_OPML =
  '<opml>\n<body>\n<outline text="Offer/>\n</body>\n</opml>'

it('does not download an unchanged file again', async () => {
  const { cloudFolder, dropbox } = await createDropboxFixture(TORTS_FILE)

  await dropbox.syncFolder()

  expect(cloudFolder.downloadedPaths).toEqual(['/Torts.txt'])
})

it('does not download a file over the quota', async () => {
  const { cloudFolder } = await createDropboxFixture(THREE_FILES)

  expect(cloudFolder.downloadedPaths).toEqual(['/A.txt', '/B.txt'])
})

it('merges a revision although the quota is full', async () => {
  const { cloudFolder, dropbox, library } = await createDropboxFixture({
    '/A.txt': 'Duty',
    '/B.txt': 'Offer',
  })
  cloudFolder.writeFile('/B.txt', 'Acceptance')

  await dropbox.syncFolder()

  expect(await describeLibrary(library)).toEqual(['A: Duty', 'B: Acceptance'])
})

it('continues a playing outline with the rows of the new revision', async () => {
  const { cloudFolder, dropbox, library, listening, services, settings } =
    await createDropboxFixture(TORTS_FILE)
  await settings.updateState({ delaySec: 0 })
  await listening.playOutline(getOutlineId(library, 'Torts'))
  cloudFolder.writeFile('/Torts.txt', 'Intent\nDuty\nCausation\nBreach')

  await dropbox.syncFolder()
  services.speechEngine.finishUtterance()
  await flushPromises()

  expect(services.speechEngine.spokenTexts).toEqual(['Duty', 'Causation'])
})

describe('a file that cannot be imported', () => {
  it('fails alone', async () => {
    const { features } = await createDropboxFixture({
      '/Contracts.opml': MALFORMED_OPML,
      ...TORTS_FILE,
    })

    expect(getFileStatuses(features)).toEqual({
      '/Contracts.opml': 'failed',
      '/Torts.txt': 'upToDate',
    })
  })

  it('leaves the outline of its previous revision as it was', async () => {
    const { cloudFolder, dropbox, library } =
      await createDropboxFixture(TORTS_FILE)
    cloudFolder.writeFile('/Torts.txt', '')

    await dropbox.syncFolder()

    expect(await describeLibrary(library)).toEqual(['Torts: Duty, Breach'])
  })

  it('is not downloaded again until it changes', async () => {
    const { cloudFolder, dropbox } = await createDropboxFixture({
      '/Contracts.opml': MALFORMED_OPML,
    })

    await dropbox.syncFolder()

    expect(cloudFolder.downloadedPaths).toEqual(['/Contracts.opml'])
  })

  it('is imported once it is corrected', async () => {
    const { cloudFolder, dropbox, library } = await createDropboxFixture({
      '/Contracts.opml': MALFORMED_OPML,
    })
    cloudFolder.writeFile(
      '/Contracts.opml',
      MALFORMED_OPML.replace('Offer', 'Offer"')
    )

    await dropbox.syncFolder()

    expect(await describeLibrary(library)).toEqual(['Contracts: Offer'])
  })

  it('is refused without a download when it is over 5 MB', async () => {
    const { cloudFolder, dropbox } = await createDropboxFixture({
      '/Torts.txt': 'x'.repeat(5 * 1024 * 1024 + 1),
    })

    expect(dropbox.state.store.getState().files[0].failure).toEqual({
      code: 'fileTooLarge',
    })
    expect(cloudFolder.downloadedPaths).toEqual([])
  })

  it('is tried again on the next sync if its download failed', async () => {
    const { cloudFolder, dropbox, library } = await createDropboxFixture({})
    jest
      .spyOn(cloudFolder, 'download')
      .mockRejectedValueOnce(new CloudFolderError('serverError'))
    cloudFolder.writeFile('/Torts.txt', 'Duty')
    await dropbox.syncFolder()

    await dropbox.syncFolder()

    expect(getTitles(library)).toEqual(['Torts'])
  })
})

describe('an outline that is deleted on the phone', () => {
  it('does not return when its file changes', async () => {
    const { cloudFolder, dropbox, library } =
      await createDropboxFixture(TORTS_FILE)
    await library.deleteOutline(getOutlineId(library, 'Torts'))
    cloudFolder.writeFile('/Torts.txt', 'Duty')

    await dropbox.syncFolder()

    expect(getTitles(library)).toEqual([])
  })

  it('does not fail a sync that is downloading its file', async () => {
    const { cloudFolder, dropbox, library } =
      await createDropboxFixture(TORTS_FILE)
    jest.spyOn(cloudFolder, 'download').mockImplementationOnce(async () => {
      void library.deleteOutline(getOutlineId(library, 'Torts'))
      return cloudFolder.download('/Torts.txt')
    })
    cloudFolder.writeFile('/Torts.txt', 'Duty')

    await dropbox.syncFolder()

    expect(dropbox.activityStore.getState().errorCode).toBeNull()
  })
})
