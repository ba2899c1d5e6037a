import { CloudFolderError } from '@/services/CloudFolder'
import { restartServices } from '../../../test/fakes/createFakeServices'
import {
  createDropboxFixture,
  THREE_FILES,
} from '../../../test/support/createDropboxFixture'
import { flushPromises } from '../../../test/support/flushPromises'
import { getOutlineId, getTitles } from '../../../test/support/libraryContent'
import { startFeatures } from '../../../test/support/startFeatures'

describe('a new file', () => {
  async function addFileAfterSync() {
    const fixture = await createDropboxFixture({})
    fixture.cloudFolder.writeFile('/Torts.txt', 'Duty')
    return fixture
  }

  it('arrives at the next launch', async () => {
    const { services } = await addFileAfterSync()

    const { library } = await startFeatures(await restartServices(services))

    expect(getTitles(library)).toEqual(['Torts'])
  })

  it('arrives on each change signal', async () => {
    const { cloudFolder, library } = await addFileAfterSync()
    cloudFolder.signalChange()
    await flushPromises()
    cloudFolder.writeFile('/Wills.txt', 'Capacity')

    cloudFolder.signalChange()
    await flushPromises()

    expect(getTitles(library)).toEqual(['Torts', 'Wills'])
  })

  it('waits while the app is in the background', async () => {
    const { cloudFolder, library, services } = await addFileAfterSync()
    services.device.foregroundEvents.emitEvent(false)

    cloudFolder.signalChange()
    await flushPromises()

    expect(getTitles(library)).toEqual([])
  })

  it('arrives when the app returns to the foreground', async () => {
    const { library, services } = await addFileAfterSync()
    services.device.foregroundEvents.emitEvent(false)

    services.device.foregroundEvents.emitEvent(true)
    await flushPromises()

    expect(getTitles(library)).toEqual(['Torts'])
  })

  it('arrives on a signal after the app returned to the foreground', async () => {
    const { cloudFolder, library, services } = await createDropboxFixture({})
    services.device.foregroundEvents.emitEvent(false)
    services.device.foregroundEvents.emitEvent(true)
    await flushPromises()
    cloudFolder.writeFile('/Torts.txt', 'Duty')

    cloudFolder.signalChange()
    await flushPromises()

    expect(getTitles(library)).toEqual(['Torts'])
  })

  it('arrives when the phone is back online', async () => {
    const { library, services } = await addFileAfterSync()
    services.networkMonitor.setOnline(false)

    services.networkMonitor.setOnline(true)
    await flushPromises()

    expect(getTitles(library)).toEqual(['Torts'])
  })

  it('arrives after a minute when the change signal is unavailable', async () => {
    const { cloudFolder, dropbox, library } = await createDropboxFixture({})
    jest
      .spyOn(cloudFolder, 'waitForChange')
      .mockRejectedValue(new CloudFolderError('serverError'))
    await dropbox.syncFolder()
    cloudFolder.writeFile('/Torts.txt', 'Duty')

    await jest.advanceTimersByTimeAsync(60_000)

    expect(getTitles(library)).toEqual(['Torts'])
  })
})

it('retries a failing sync once a minute', async () => {
  const { cloudFolder, dropbox } = await createDropboxFixture({})
  cloudFolder.errorCode = 'serverError'
  await dropbox.syncFolder()
  cloudFolder.listingCount = 0

  await jest.advanceTimersByTimeAsync(180_000)

  expect(cloudFolder.listingCount).toBe(3)
})

describe('a file that was skipped for the quota', () => {
  it('is imported when an outline is deleted', async () => {
    const { library } = await createDropboxFixture(THREE_FILES)

    await library.deleteOutline(getOutlineId(library, 'A'))
    await flushPromises()

    expect(getTitles(library)).toEqual(['B', 'C'])
  })

  it('is imported after a purchase', async () => {
    const { library, subscription } = await createDropboxFixture(THREE_FILES)

    await subscription.purchaseProduct('app.obiter.five.monthly')
    await flushPromises()

    expect(getTitles(library)).toEqual(['A', 'B', 'C'])
  })
})
