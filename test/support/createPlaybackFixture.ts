import type { Settings } from '@/features/settings/settings'
import type { AudioSessionEvent, RemoteCommand } from '@/services/AudioSession'
import { createFakeServices } from '../fakes/createFakeServices'
import { flushPromises } from './flushPromises'
import { createRevision, getRowByText, TORTS_LINES } from './outlines'
import { startFeatures } from './startFeatures'

type PlaybackFixtureOptions = { lines?: string[] } & Partial<Settings>

export type PlaybackFixture = Awaited<ReturnType<typeof createPlaybackFixture>>

/** Opens one outline with no screen mounted. JS timers never advance. */
export async function createPlaybackFixture({
  lines = TORTS_LINES,
  ...settings
}: PlaybackFixtureOptions = {}) {
  const services = await createFakeServices()
  const features = await startFeatures(services, { Torts: lines })
  const { audioSession, speechEngine } = services
  const { library, listening } = features
  const [{ id: outlineId }] = library.getOutlines()
  await library.openDocument(outlineId)
  await features.settings.updateState(settings)

  const getDocument = () => library.findOpenDocument(outlineId)!
  const getNotice = () => features.notices.store.getState().notice

  async function runAction(action: () => unknown) {
    await action()
    await flushPromises()
  }

  function runRowAction(
    actionName: 'playRow' | 'jumpToRow' | 'loopSection' | 'toggleExclusion',
    text: string
  ) {
    return runAction(() =>
      listening[actionName](getDocument(), getRowByText(getDocument(), text))
    )
  }

  return {
    ...features,
    services,
    audioSession,
    speechEngine,
    outlineId,
    getDocument,
    runAction,
    getStatus: () => features.controller.store.getState().status,
    getCurrentText: () => features.controller.findCursor()?.row.text,
    getNotice,
    pressNoticeAction: () => runAction(getNotice()!.action!.onPress),
    jumpToRow: (text: string) => runRowAction('jumpToRow', text),
    playRow: (text: string) => runRowAction('playRow', text),
    loopSection: (text: string) => runRowAction('loopSection', text),
    toggleExclusion: (text: string) => runRowAction('toggleExclusion', text),
    finishUtterance: () => runAction(() => speechEngine.finishUtterance()),
    emitAudioEvent: (event: AudioSessionEvent) =>
      runAction(() => audioSession.emitEvent(event)),
    sendRemoteCommand: (command: RemoteCommand) =>
      runAction(() => audioSession.sendRemoteCommand(command)),
    applyRevision: (revisedLines: string[]) =>
      runAction(() =>
        library.applyRevision(outlineId, createRevision(revisedLines))
      ),

    /** Finishes `utteranceCount` utterances and the pause after each. */
    async playUtterances(utteranceCount: number) {
      for (let index = 0; index < utteranceCount; index += 1) {
        await runAction(() => speechEngine.finishUtterance())
        await runAction(() => audioSession.finishDelay())
      }
    },
  }
}
