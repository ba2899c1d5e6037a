import { fireEvent, screen } from '@testing-library/react-native'
import { TORTS_LINES } from '../support/outlines'
import { renderApp, renderOutline, restartApp } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import {
  listenToUtterances,
  performAccessibilityAction,
  pressButtons,
  runAndSettle,
  submitTitle,
  swipeElement,
  swipeRow,
} from '../support/userActions'

const renderLibrary = () => renderApp({ outlines: { Torts: TORTS_LINES } })
const getListItem = () => getButton('Torts')

it('shows the source, the row count and the time of the playable rows', async () => {
  const tenMinuteRow = 'a'.repeat(9000)
  await renderOutline([tenMinuteRow, tenMinuteRow, tenMinuteRow])

  await swipeRow(0)
  await pressButtons('Back')

  expect(screen.getByText('File · 3 rows · 20 min')).toBeVisible()
})

describe('swiping an outline to the left', () => {
  async function swipeOutline() {
    const services = await renderLibrary()
    await swipeElement('swipe-outline-Torts', -100)
    return services
  }

  it('deletes it after confirmation', async () => {
    await swipeOutline()

    await pressButtons('Delete')

    expect(screen.getByText('No outlines yet')).toBeVisible()
  })

  it('keeps it on Cancel', async () => {
    await swipeOutline()

    await pressButtons('Cancel')

    expect(getListItem()).toBeVisible()
  })

  it('says so when the deletion fails', async () => {
    const { database } = await swipeOutline()
    database.isDiskFull = true

    await pressButtons('Delete')

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen()
  })
})

it('offers Delete as an accessibility action', async () => {
  await renderLibrary()

  await performAccessibilityAction(getListItem(), 'Delete')

  expect(screen.getByText('Delete “Torts”?')).toBeOnTheScreen()
})

describe('a long press on an outline', () => {
  async function renameOutline(title: string) {
    await renderLibrary()
    await runAndSettle(() => fireEvent(getListItem(), 'longPress'))
    await submitTitle(title)
  }

  it('renames it', async () => {
    await renameOutline('Torts II')

    expect(getButton('Torts II')).toBeVisible()
  })

  it.each([
    ['a blank title', '  ', 'Give the outline a title.'],
    ['121 characters', 'a'.repeat(121), 'Use 120 characters or fewer.'],
  ])('refuses %s', async (_, title, expectedMessage) => {
    await renameOutline(title)

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })
})

describe('after listening and a restart', () => {
  async function restartAfterRow(text: string) {
    const services = await renderOutline()
    await pressButtons(text)
    await listenToUtterances(services, 1)
    services.database.executedSql.length = 0
    return restartApp(services)
  }

  it('shows the position', async () => {
    await restartAfterRow('Hand formula')

    expect(screen.getByText('Row 8')).toBeVisible()
  })

  it('reads no rows', async () => {
    const { database } = await restartAfterRow('Hand formula')

    expect(database.executedSql.join()).not.toContain('outlineRows')
  })

  it('shows the section and the time left under "Continue listening"', async () => {
    await restartAfterRow('Hand formula')

    expect(getButton('Continue listening')).toHaveTextContent(
      /Negligence › Breach · 1 min left/
    )
  })

  it('continues from the saved row', async () => {
    const services = await restartAfterRow('Hand formula')

    await pressButtons('Resume Torts')
    await listenToUtterances(services, 1)

    expect(services.speechEngine.spokenTexts).toEqual([
      'Custom',
      'Res ipsa loquitur',
    ])
  })

  it('offers to resume when the outline is opened', async () => {
    const { speechEngine } = await restartAfterRow('Hand formula')

    await pressButtons('Torts', /^Resume at row 8/)

    expect(speechEngine.spokenTexts).toEqual(['Custom'])
  })

  it('marks a finished outline instead of offering to continue it', async () => {
    await restartAfterRow('Harmful contact')

    expect(screen.getByText('Finished')).toBeVisible()
    expect(screen.queryByText('Continue listening')).toBeNull()
  })
})
