import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { createDropboxFixture } from '../../../test/support/createDropboxFixture'
import { flushPromises } from '../../../test/support/flushPromises'
import {
  getLockedTitles,
  getOutlineId,
  getTitles,
} from '../../../test/support/libraryContent'
import { createRevision, TORTS_LINES } from '../../../test/support/outlines'
import { startFeatures } from '../../../test/support/startFeatures'

describe('the last free slot', () => {
  it('goes to one of two simultaneous imports', async () => {
    const { library } = await startFeatures(await createFakeServices(), {
      Torts: ['Duty'],
    })

    await Promise.allSettled([
      library.addOutline(createRevision(['Offer'], 'Contracts')),
      library.addOutline(createRevision(['Hearsay'], 'Evidence')),
    ])

    expect(getTitles(library)).toEqual(['Torts', 'Contracts'])
  })

  it('goes to an import that is saved during a Dropbox download', async () => {
    const { cloudFolder, dropbox, library } = await createDropboxFixture({
      '/Torts.txt': 'Duty',
    })
    cloudFolder.writeFile('/Evidence.txt', 'Hearsay')
    jest.spyOn(cloudFolder, 'download').mockImplementationOnce(async (path) => {
      await library.addOutline(createRevision(['Offer'], 'Contracts'))
      return cloudFolder.download(path)
    })

    await dropbox.syncFolder()

    expect(getTitles(library)).toEqual(['Torts', 'Contracts'])
  })
})

describe('a downgrade', () => {
  async function subscribeWithThreeOutlines() {
    const services = await createFakeServices()
    services.billing.grantTier('five')
    const features = await startFeatures(services, {
      Torts: TORTS_LINES,
      Contracts: ['Offer'],
      Evidence: ['Hearsay'],
    })
    const { library, listening } = features

    return {
      ...features,
      ...services,
      async playOutline(title: string) {
        await listening.playOutline(getOutlineId(library, title))
        await flushPromises()
      },
      async expireSubscription() {
        services.billing.expireSubscription()
        services.device.foregroundEvents.emitEvent(true)
        await flushPromises()
      },
    }
  }

  it('deletes nothing', async () => {
    const { expireSubscription, library } = await subscribeWithThreeOutlines()

    await expireSubscription()

    expect(getTitles(library)).toEqual(['Torts', 'Contracts', 'Evidence'])
  })

  it('locks the oldest outline when none was played', async () => {
    const { expireSubscription, library } = await subscribeWithThreeOutlines()

    await expireSubscription()

    expect(getLockedTitles(library)).toEqual(['Torts'])
  })

  it('ranks a played outline above a newer one', async () => {
    const { expireSubscription, library, playOutline } =
      await subscribeWithThreeOutlines()
    await playOutline('Torts')

    await expireSubscription()

    expect(getLockedTitles(library)).toEqual(['Contracts'])
  })

  it('locks nothing once enough outlines are deleted', async () => {
    const { expireSubscription, library } = await subscribeWithThreeOutlines()
    await expireSubscription()

    await library.deleteOutline(getOutlineId(library, 'Evidence'))

    expect(getLockedTitles(library)).toEqual([])
  })

  it('keeps an outline locked after an attempt to play it', async () => {
    const { expireSubscription, library, playOutline } =
      await subscribeWithThreeOutlines()
    await expireSubscription()

    await playOutline('Torts')

    expect(getLockedTitles(library)).toEqual(['Torts'])
  })

  it('keeps an outline locked when its file is replaced', async () => {
    const { expireSubscription, library } = await subscribeWithThreeOutlines()
    await expireSubscription()

    await library.applyRevision(
      getOutlineId(library, 'Torts'),
      createRevision(['Duty'])
    )

    expect(getLockedTitles(library)).toEqual(['Torts'])
  })

  describe('that locks the playing outline', () => {
    async function lockPlayingOutline() {
      const fixture = await subscribeWithThreeOutlines()
      await fixture.playOutline('Contracts')
      await fixture.playOutline('Evidence')
      fixture.controller.stopPlayback()
      // The playing outline ranks last only after the clock is set back.
      jest.setSystemTime(Date.now() - 60_000)
      await fixture.playOutline('Torts')
      await fixture.expireSubscription()
      return fixture
    }

    it('stops its speech', async () => {
      const { speechEngine } = await lockPlayingOutline()

      expect(speechEngine.audibleUtterances).toEqual([])
    })

    it('removes the lock-screen controls', async () => {
      const { audioSession } = await lockPlayingOutline()

      expect(audioSession.nowPlaying).toBeNull()
    })

    it.each(['play', 'next', 'previous'] as const)(
      'ignores the remote command %s',
      async (command) => {
        const { audioSession, speechEngine } = await lockPlayingOutline()

        audioSession.sendRemoteCommand(command)
        await flushPromises()

        expect(speechEngine.audibleUtterances).toEqual([])
      }
    )

    it('refuses to loop a section of it', async () => {
      const { library, listening, speechEngine } = await lockPlayingOutline()
      const outlineId = getOutlineId(library, 'Torts')
      await library.openDocument(outlineId)
      const document = await library.getDocument(outlineId)

      listening.loopSection(document, document.rows[0])
      await flushPromises()

      expect(speechEngine.audibleUtterances).toEqual([])
    })
  })
})
