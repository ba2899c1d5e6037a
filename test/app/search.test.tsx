import { screen } from '@testing-library/react-native'
import { getAppRuntime } from '@/features/startup/AppRuntime'
import type { FakeServices } from '../fakes/createFakeServices'
import { createRevision, TORTS_LINES } from '../support/outlines'
import { renderApp } from '../support/renderApp'
import {
  listenToUtterances,
  pressButtons,
  runAndSettle,
  typeText,
} from '../support/userActions'

let services: FakeServices

async function searchFor(query: string, label = 'Search all outlines') {
  await pressButtons(label)
  await typeText(label, query)
}

beforeEach(async () => {
  services = await renderApp({
    outlines: {
      Torts: TORTS_LINES,
      Contracts: ['Remedies', '\tExpectation damages', '\tRescission'],
    },
  })
})

it('finds rows of every outline, with their breadcrumbs', async () => {
  await searchFor('damages')

  expect(screen.getByText('Torts › Negligence')).toBeVisible()
  expect(screen.getByText('Contracts › Remedies')).toBeVisible()
})

it('finds only the rows of the open outline', async () => {
  await pressButtons('Torts')

  await searchFor('damages', 'Search this outline')

  expect(screen.getByText('1 row')).toBeVisible()
})

it('marks the match', async () => {
  await searchFor(' FORM ')

  expect(screen.getByTestId('highlight')).toHaveTextContent('form')
})

it('works offline', async () => {
  await runAndSettle(() => services.networkMonitor.setOnline(false))

  await searchFor('damages')

  expect(screen.getByText('2 rows')).toBeVisible()
})

it('opens a result inside collapsed sections', async () => {
  await pressButtons('Torts', 'Outline options', 'Collapse all')
  await searchFor('custom', 'Search this outline')

  await pressButtons('Negligence › Breach')

  expect(screen.getByTestId('row-7')).toHaveTextContent('Custom')
})

it('opens a result from the Library in its outline', async () => {
  await searchFor('expectation')

  await pressButtons('Contracts › Remedies')

  expect(screen.getByRole('header', { name: 'Contracts' })).toBeVisible()
})

it('plays on from a result', async () => {
  await searchFor('expectation')

  await pressButtons('Play from Expectation damages')
  await listenToUtterances(services, 1)

  expect(services.speechEngine.spokenTexts).toEqual([
    'Expectation damages',
    'Rescission',
  ])
})

it('plays the listed row after a revision has moved it', async () => {
  const { library } = getAppRuntime(services).features
  const [torts] = library.getOutlines()
  await searchFor('custom')
  await runAndSettle(() =>
    library.applyRevision(torts.id, createRevision(['Preface', ...TORTS_LINES]))
  )

  await pressButtons('Play from Custom')

  expect(services.speechEngine.spokenTexts).toEqual(['Custom'])
})

it('says when no row matches', async () => {
  await searchFor('%')

  expect(screen.getByText('No rows match')).toBeVisible()
})

it('says when the database cannot be read', async () => {
  services.database.isUnreadable = true

  await searchFor('duty')

  expect(screen.getByText('Search didn’t work')).toBeVisible()
})
