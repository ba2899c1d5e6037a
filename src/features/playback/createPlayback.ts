import { t } from 'i18next'
import type { AbbreviationTable } from '@/features/abbreviations/AbbreviationTable'
import type { Expansion } from '@/features/abbreviations/createAbbreviationExpander'
import type { Notices } from '@/features/notices/createNotices'
import { getEffectivePace } from '@/features/outlines/listeningTime'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import type { Settings } from '@/features/settings/settings'
import type { PersistedState } from '@/features/storage/PersistedState'
import type { Subscription } from '@/features/subscription/Subscription'
import type { VoiceCatalog } from '@/features/voices/VoiceCatalog'
import type { Services } from '@/services/Services'
import { PlaybackController } from './PlaybackController'
import { SleepTimer } from './SleepTimer'
import { StepPlayer } from './StepPlayer'
import { createRowStepCache } from './steps/createRowStepCache'
import { publishNowPlaying } from './subscribers/publishNowPlaying'
import { reconcilePosition } from './subscribers/reconcilePosition'
import { restartRowOnQuizChange } from './subscribers/restartRowOnQuizChange'
import { retainLoadedDocument } from './subscribers/retainLoadedDocument'
import { savePositionChanges } from './subscribers/savePositionChanges'
import { updateSleepTimer } from './subscribers/updateSleepTimer'

type PlaybackOptions = {
  services: Services
  abbreviations: AbbreviationTable
  library: OutlineLibrary
  notices: Notices
  settings: PersistedState<Settings>
  subscription: Subscription
  voices: VoiceCatalog
}

export type Playback = {
  controller: PlaybackController
  sleepTimer: SleepTimer
  stepPlayer: StepPlayer
}

function keepTextUnexpanded(text: string): Expansion {
  return { spokenText: text, replacements: [] }
}

/** Connects the controller to the other features and to its subscribers. */
export function createPlayback({
  services: { audioSession, speechEngine },
  abbreviations,
  library,
  notices,
  settings,
  subscription,
  voices,
}: PlaybackOptions): Playback {
  const getSettings = settings.store.getState
  const getCachedRowSteps = createRowStepCache()
  const sleepTimer = new SleepTimer(audioSession)
  const stepPlayer = new StepPlayer(speechEngine, audioSession, () =>
    voices.resolveVoiceId(getSettings().voiceId)
  )

  const controller = new PlaybackController({
    audioSession,
    stepPlayer,
    findPlayableDocument: (outlineId) =>
      library.isOutlineLocked(outlineId)
        ? undefined
        : library.findOpenDocument(outlineId),
    getPace: (outline) => getEffectivePace(outline, getSettings()),
    getRowSteps: (document, row) =>
      getCachedRowSteps(document, row, {
        ...getSettings(),
        expandText: getSettings().expandAbbreviations
          ? abbreviations.store.getState().expandText
          : keepTextUnexpanded,
      }),
    shouldPauseBetween: (row, nextRow) =>
      sleepTimer.consumeExpiry(row, nextRow),
  })

  // These two come first, so that later subscribers see a valid position.
  library.store.subscribe(() => reconcilePosition(controller))
  subscription.store.subscribe(() => reconcilePosition(controller))
  retainLoadedDocument(controller, library)
  savePositionChanges(controller, library, () =>
    notices.showNotice(t('listening.positionSaveFailure'))
  )
  publishNowPlaying(controller, library, audioSession)
  updateSleepTimer(controller, sleepTimer)
  restartRowOnQuizChange(controller, settings.store)

  return { controller, sleepTimer, stepPlayer }
}
