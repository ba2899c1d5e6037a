import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../fakes/createFakeServices'
import { TORTS_LINES } from '../support/outlines'
import { openOutline, renderApp, renderOutline } from '../support/renderApp'
import { getRowElements } from '../support/screenQueries'
import {
  dragSlider,
  listenToUtterances,
  pickFile,
  pressButtons,
  pressControl,
  runAndSettle,
  swipeRow,
} from '../support/userActions'

const TWO_OUTLINES = { Torts: TORTS_LINES, Contracts: ['Offer', 'Acceptance'] }

/** Returns each rendered row as its one-based level and its text. */
function getRenderedTree() {
  return getRowElements().map(({ props }) => [
    Number(/\d+/.exec(props.accessibilityHint)),
    props.accessibilityLabel,
  ])
}

describe('importing a text file with three levels', () => {
  beforeEach(async () => {
    const services = await renderApp()
    await pickFile(
      services,
      'Torts.txt',
      'Negligence\n\tDuty\n\t\tRescue\n\tBreach'
    )
    await pressButtons('Save')
  })

  it('shows its tree', () => {
    expect(getRenderedTree()).toEqual([
      [1, 'Negligence'],
      [2, 'Duty'],
      [3, 'Rescue'],
      [2, 'Breach'],
    ])
  })

  it('adds one outline to the Library', async () => {
    await pressButtons('Back')

    expect(screen.getByText('1 of 2 outlines')).toBeVisible()
  })
})

describe('importing an OPML file', () => {
  beforeEach(async () => {
    const services = await renderApp()
    const opml = `<opml><head><title>Evidence</title></head><body>
      <outline text="Hearsay"><outline text="Definition"/></outline></body></opml>`
    await pickFile(services, 'export.opml', opml)
    await pressButtons('Save')
  })

  it('takes the title from its head', () => {
    expect(screen.getByRole('header', { name: 'Evidence' })).toBeVisible()
  })

  it('keeps its nesting', () => {
    expect(getRenderedTree()).toEqual([
      [1, 'Hearsay'],
      [2, 'Definition'],
    ])
  })
})

describe('importing a malformed OPML file', () => {
  beforeEach(async () => {
    const services = await renderApp({ outlines: { Torts: TORTS_LINES } })
    await pickFile(
      services,
      'property.opml',
      '<opml>\n<body>\n<outline text="Easements/>\n</body>\n</opml>'
    )
  })

  it('names the line', () => {
    expect(
      screen.getByText('Line 3 · A quotation mark is missing')
    ).toBeVisible()
  })

  it('leaves the outline count unchanged', async () => {
    await pressButtons('Close')

    expect(screen.getByText('1 of 2 outlines')).toBeVisible()
  })
})

describe('importing a third outline on the free tier', () => {
  beforeEach(async () => {
    const services = await renderApp({ outlines: TWO_OUTLINES })
    await pickFile(services, 'Evidence.txt', 'Hearsay')
    await pressButtons('Save')
  })

  it('opens the Paywall', () => {
    expect(screen.getByText(/Choose a plan to add “Evidence”/)).toBeVisible()
  })

  it('adds no outline', async () => {
    await pressButtons('Close', 'Close')

    expect(screen.getByText('2 of 2 outlines')).toBeVisible()
  })
})

describe('buying the five-outline monthly plan', () => {
  async function buyPlan() {
    const services = await renderApp({ outlines: TWO_OUTLINES })
    await pressButtons('2 of 2 outlines')
    await pressControl('tab', 'Monthly')
    await pressButtons('Buy for $2.99 a month', 'Continue')
    return services
  }

  it('updates the quota badge', async () => {
    await buyPlan()

    expect(screen.getByText('2 of 5 outlines')).toBeVisible()
  })

  it('lets a third import succeed', async () => {
    const services = await buyPlan()

    await pickFile(services, 'Evidence.txt', 'Hearsay')
    await pressButtons('Save', 'Back')

    expect(screen.getByText('3 of 5 outlines')).toBeVisible()
  })
})

describe('listening', () => {
  it('starts at the tapped row', async () => {
    const { speechEngine } = await renderOutline()

    await pressButtons('Damages')

    expect(speechEngine.spokenTexts).toEqual(['Damages'])
  })

  it('skips a swiped section and its four children', async () => {
    const services = await renderOutline()

    await swipeRow(4)
    await pressButtons('No duty to rescue')
    await listenToUtterances(services, 1)

    expect(services.speechEngine.spokenTexts).toEqual([
      'No duty to rescue',
      'Damages',
    ])
  })

  it('returns to the looped section three times', async () => {
    const services = await renderOutline([
      'Offer',
      '\tIntent',
      '\tTerms',
      'Acceptance',
    ])

    await pressButtons('Options for Offer', 'Loop this section')
    await listenToUtterances(services, 9)

    const iteration = ['Offer', 'Intent', 'Terms']
    expect(services.speechEngine.spokenTexts).toEqual([
      ...iteration,
      ...iteration,
      ...iteration,
      'Offer',
    ])
  })
})

describe('setting a 3 s delay in the Player', () => {
  async function overrideDelay() {
    const services = await renderApp({ outlines: TWO_OUTLINES })
    await pressButtons('Settings')
    await dragSlider('Pause after each row', 2)
    await dragSlider('Pause after each row', 0.8)
    await pressButtons('Back')
    await openOutline('Torts')
    await pressButtons('Negligence', /^Open player/)
    await dragSlider('Pause after each row', 3)
    return services
  }

  it('pauses 3 s between the rows of this outline', async () => {
    const services = await overrideDelay()

    await listenToUtterances(services, 1)

    expect(services.audioSession.requestedDelaysSec).toEqual([3])
  })

  it('leaves another outline on the global 0.8 s', async () => {
    const services = await overrideDelay()

    await pressButtons('Close player', 'Back', 'Contracts', 'Offer')
    await listenToUtterances(services, 1)

    expect(services.audioSession.requestedDelaysSec).toEqual([0.8])
  })
})

describe('a row with abbreviations', () => {
  async function playRowAfterEnablingExpansion() {
    const services = await createFakeServices()
    await services.keyValueStorage.setItem(
      'settings.v1',
      '{"expandAbbreviations":false}'
    )
    await renderApp({ services, outlines: { Torts: TORTS_LINES } })
    await pressButtons('Settings')
    await pressControl('switch', 'Expand abbreviations')
    await pressButtons('Back', 'Torts', 'D owes P a duty', /^Open player/)
    return services
  }

  it('is spoken in full words', async () => {
    const { speechEngine } = await playRowAfterEnablingExpansion()

    expect(speechEngine.spokenTexts).toEqual([
      'defendant owes plaintiff a duty',
    ])
  })

  it('is shown as written', async () => {
    await playRowAfterEnablingExpansion()

    expect(screen.getByText('D owes P a duty')).toBeVisible()
  })
})

it('updates an edited Dropbox line and keeps the exclusions', async () => {
  const services = await renderApp()
  services.cloudFolder.writeFile('/Torts.txt', 'Duty\nBreach')
  await pressButtons('Dropbox', 'Connect', 'Torts.txt')
  await swipeRow(0)

  services.cloudFolder.writeFile('/Torts.txt', 'Duty\nBreach of duty')
  await pressButtons('Back', 'Sync now', 'Torts.txt')

  expect(getRenderedTree()).toEqual([
    [1, 'Duty, excluded'],
    [1, 'Breach of duty'],
  ])
})

it('says that tutorials need a connection when offline', async () => {
  const { networkMonitor } = await renderApp()

  await runAndSettle(() => networkMonitor.setOnline(false))
  await pressButtons('Tutorials')

  expect(screen.getByText('Tutorials need a connection')).toBeVisible()
})
