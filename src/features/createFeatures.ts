import type { Services } from '@/services/Services'
import { AbbreviationTable } from './abbreviations/AbbreviationTable'
import { createDropboxState } from './dropbox/dropboxState'
import { DropboxSync } from './dropbox/DropboxSync'
import { OutlineImport } from './import/OutlineImport'
import { createNotices, type Notices } from './notices/createNotices'
import { OutlineLibrary } from './outlines/OutlineLibrary'
import { createPlayback, type Playback } from './playback/createPlayback'
import { ListeningActions } from './playback/ListeningActions'
import { createSettings, type Settings } from './settings/settings'
import type { PersistedState } from './storage/PersistedState'
import { Subscription } from './subscription/Subscription'
import {
  createTutorialCache,
  type TutorialCache,
} from './tutorials/tutorialCache'
import { VoiceCatalog } from './voices/VoiceCatalog'

/** The app's state and commands. They live outside React and outlive screens. */
export type Features = Playback & {
  services: Services
  abbreviations: AbbreviationTable
  dropbox: DropboxSync
  library: OutlineLibrary
  listening: ListeningActions
  notices: Notices
  outlineImport: OutlineImport
  settings: PersistedState<Settings>
  subscription: Subscription
  tutorialCache: TutorialCache
  voices: VoiceCatalog
}

export function createFeatures(services: Services): Features {
  const { billing, cloudFolder, database, keyValueStorage } = services
  const notices = createNotices()
  const subscription = new Subscription(
    billing,
    keyValueStorage,
    notices.showSaveFailure
  )
  const library = new OutlineLibrary(database, () =>
    subscription.getOutlineLimit()
  )
  const playbackOptions = {
    services,
    library,
    notices,
    subscription,
    abbreviations: new AbbreviationTable(database),
    settings: createSettings(keyValueStorage),
    voices: new VoiceCatalog(services.speechEngine, services.device),
  }
  const playback = createPlayback(playbackOptions)
  const dropboxState = createDropboxState(keyValueStorage)

  return {
    ...playbackOptions,
    ...playback,
    dropbox: new DropboxSync(dropboxState, cloudFolder, library),
    listening: new ListeningActions(playback.controller, library, notices),
    outlineImport: new OutlineImport(),
    tutorialCache: createTutorialCache(keyValueStorage),
  }
}
