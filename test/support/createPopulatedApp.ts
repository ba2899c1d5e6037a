import {
  setLastRow,
  setLoopSection,
  setRowsCollapsed,
} from '@/features/outlines/documentEdits'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import { FakeTutorialsServer } from '../fakes/FakeTutorialsServer'
import { createDropboxFixture } from './createDropboxFixture'
import { excludeRow } from './libraryContent'
import { createRevision, getRowByText } from './outlines'

const LINES = [
  'Duty',
  '\t∆ owes π “due care”',
  '\tRescue',
  'Breach',
  '\tCustom',
]

async function addStudiedOutline(library: OutlineLibrary) {
  const { id } = await library.addOutline(createRevision(LINES))
  const document = await library.getDocument(id)
  const getRow = (text: string) => getRowByText(document, text)
  const progress = { isFinished: false, lastPlayedAt: Date.now() }

  await excludeRow(library, 'Torts', 'Custom')
  await library.editDocument(id, (current) =>
    setLoopSection(current, getRow('Duty'))
  )
  await library.editDocument(id, (current) =>
    setRowsCollapsed(current, [getRow('Breach')], true)
  )
  await library.editDocument(id, (current) =>
    setLastRow(current, getRow('Rescue'), progress)
  )
  await library.updateOutline(id, {
    title: 'Torts I',
    hasCustomTitle: true,
    speedOverride: 1.5,
    delayOverrideSec: 3,
  })
}

/** Starts the app without a screen and stores data of every kind. */
export async function createPopulatedApp() {
  const fixture = await createDropboxFixture(
    { '/Contracts.txt': 'Offer\nAcceptance' },
    'five'
  )
  const { abbreviations, library, settings, tutorialCache } = fixture
  const builtInPair = abbreviations.store
    .getState()
    .abbreviations.find(({ short }) => short === 'K')!

  await excludeRow(library, 'Contracts', 'Offer')
  await addStudiedOutline(library)
  await abbreviations.savePair({ short: 'ZOD', spoken: 'zone of danger' })
  await abbreviations.deletePair(builtInPair)
  await settings.updateState({
    speed: 1.25,
    delaySec: 2,
    voiceId: 'ava',
    expandAbbreviations: false,
    isQuizEnabled: true,
    thinkingSec: 6,
  })
  await tutorialCache.updateState({
    tutorials: new FakeTutorialsServer().tutorials,
  })
  return fixture
}
