import { screen } from '@testing-library/react-native'
import type { FakeServices } from '../fakes/createFakeServices'
import { renderApp } from '../support/renderApp'
import { pressButtons, typeText } from '../support/userActions'

const ROW_TEXT = 'D entered the ZDR'

let services: FakeServices

beforeEach(async () => {
  services = await renderApp({
    outlines: { Torts: [ROW_TEXT, 'Outside the ZDR'] },
  })
  await pressButtons('Settings', /^Abbreviations/)
})

async function addPair(short: string, spoken: string) {
  await pressButtons('Add abbreviation')
  await typeText('When you write', short)
  await typeText('Obiter says', spoken)
  await pressButtons('Save')
}

async function openBuiltInPair() {
  await typeText('Search', 'defendant')
  await pressButtons('Edit D, defendant')
}

/** Leaves the table, plays `ROW_TEXT` and returns what was spoken. */
async function playRow() {
  await pressButtons('Back', 'Back', 'Torts', ROW_TEXT)
  return services.speechEngine.spokenTexts.at(-1)
}

describe('adding a pair', () => {
  it('changes what is spoken', async () => {
    await addPair(' ZDR ', 'zone of danger')

    expect(await playRow()).toBe('defendant entered the zone of danger')
  })

  it('shows the error of each field', async () => {
    await addPair('', 'x'.repeat(41))

    expect(
      screen.getByText('Type the abbreviation as you write it.')
    ).toBeVisible()
    expect(screen.getByText('Use 40 characters or fewer.')).toBeVisible()
  })

  it('names the pair that already has the short', async () => {
    await addPair('b/c', 'before class')

    expect(
      screen.getByText('“b/c” is already in the list, as “because”.')
    ).toBeVisible()
  })

  it('keeps the typed text when the save fails', async () => {
    services.database.isDiskFull = true

    await addPair('ZDR', 'zone of danger')

    expect(screen.getByText(/^That change wasn’t saved/)).toBeVisible()
    expect(screen.getByDisplayValue('zone of danger')).toBeVisible()
  })

  it('starts from a search that has no match', async () => {
    await typeText('Search', 'QCD')

    await pressButtons('Add abbreviation')

    expect(screen.getByLabelText('When you write')).toHaveDisplayValue('QCD')
  })

  it('can be followed by deleting it', async () => {
    await addPair('ZDR', 'zone of danger')

    await pressButtons('Edit ZDR, zone of danger', 'Delete')

    expect(await playRow()).toBe('defendant entered the ZDR')
  })
})

describe('a built-in pair', () => {
  it('can be heard from the list', async () => {
    await typeText('Search', 'defendant')

    await pressButtons('Hear D')

    expect(services.speechEngine.spokenTexts).toEqual(['defendant'])
  })

  it('can be heard as edited, before saving', async () => {
    await openBuiltInPair()
    await typeText('Obiter says', 'debtor')

    await pressButtons('Hear it')

    expect(services.speechEngine.spokenTexts).toEqual(['debtor'])
  })

  it('can be edited', async () => {
    await openBuiltInPair()

    await typeText('Obiter says', 'debtor')
    await pressButtons('Save')

    expect(await playRow()).toBe('debtor entered the ZDR')
  })

  it('can be deleted', async () => {
    await openBuiltInPair()

    await pressButtons('Delete')

    expect(await playRow()).toBe('D entered the ZDR')
  })

  it('returns after Undo', async () => {
    await openBuiltInPair()

    await pressButtons('Delete', 'Undo')

    expect(await playRow()).toBe('defendant entered the ZDR')
  })

  it('returns after the built-in list is restored', async () => {
    await openBuiltInPair()

    await pressButtons('Delete', 'Restore built-in abbreviations', 'Restore')

    expect(await playRow()).toBe('defendant entered the ZDR')
  })
})

describe('Found in your outlines', () => {
  it('opens the editor with a row that uses the shorthand', async () => {
    await pressButtons('ZDR · 2')

    expect(screen.getByText(ROW_TEXT)).toBeVisible()
  })

  it('drops shorthand once it has a pair', async () => {
    await pressButtons('ZDR · 2')

    await typeText('Obiter says', 'zone of danger')
    await pressButtons('Save')

    expect(screen.queryByText('ZDR · 2')).toBeNull()
  })
})
