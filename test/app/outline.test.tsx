import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import * as rowTextModule from '@/screens/shared/RowText'
import type { FakeServices } from '../fakes/createFakeServices'
import { createNumberedLines } from '../support/outlines'
import { openOutline, renderOutline, restartApp } from '../support/renderApp'
import { getButton, getRowElements } from '../support/screenQueries'
import {
  listenToUtterances,
  performAccessibilityAction,
  pressButtons,
  runAndSettle,
  submitTitle,
  swipeRow,
} from '../support/userActions'

const LINES = ['Offer', '\tIntent', '\tTerms', 'Remedies', '\tDamages']

function getRowLabels(): string[] {
  return getRowElements().map(({ props }) => props.accessibilityLabel)
}

function dragList() {
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('row-list'), 'scrollBeginDrag')
  )
}

describe('excluding', () => {
  it('marks a swiped section and its descendants', async () => {
    await renderOutline(LINES)

    await swipeRow(3)

    expect(getRowLabels()).toEqual([
      'Offer',
      'Intent',
      'Terms',
      'Remedies, excluded',
      'Damages, excluded',
    ])
  })

  it('updates the totals', async () => {
    await renderOutline(LINES)

    await swipeRow(3)

    expect(screen.getByText('5 rows · 2 excluded · 1 min left')).toBeVisible()
  })

  it('is an accessibility action', async () => {
    await renderOutline(LINES)

    await performAccessibilityAction(getButton('Terms'), 'Exclude')

    expect(getRowLabels()).toContain('Terms, excluded')
  })

  it('is rolled back with a message when the write fails', async () => {
    const { database } = await renderOutline(LINES)
    database.isDiskFull = true

    await swipeRow(2)

    expect(getRowLabels()).toContain('Terms')
    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen()
  })

  it.each([
    ['before playback', []],
    ['during playback', ['Intent']],
  ])('every row %s disables Play and says why', async (_, buttonNames) => {
    await renderOutline(['Offer', '\tIntent'])
    await pressButtons(...buttonNames)

    await swipeRow(0)

    expect(screen.getByText('All rows excluded')).toBeVisible()
    expect(getButton('Play')).toBeDisabled()
  })
})

it('remembers a collapsed section after a restart', async () => {
  const services = await renderOutline(LINES)
  await pressButtons('Collapse Offer')

  await restartApp(services)
  await openOutline('Torts')

  expect(getRowLabels()).toEqual(['Offer', 'Remedies', 'Damages'])
})

describe('the outline menu', () => {
  beforeEach(() => renderOutline(LINES))

  it('collapses all sections', async () => {
    await pressButtons('Outline options', 'Collapse all')

    expect(getRowLabels()).toEqual(['Offer', 'Remedies'])
  })

  it('expands all sections', async () => {
    await pressButtons('Collapse Offer', 'Collapse Remedies')

    await pressButtons('Outline options', 'Expand all')

    expect(getRowLabels()).toHaveLength(5)
  })

  it('includes all rows', async () => {
    await swipeRow(1)
    await swipeRow(0)

    await pressButtons('Outline options', 'Include all rows')

    expect(screen.queryAllByLabelText(/, excluded$/)).toHaveLength(0)
  })

  it('renames the outline', async () => {
    await pressButtons('Outline options', 'Rename')
    await submitTitle('Contracts')

    expect(screen.getByRole('header', { name: 'Contracts' })).toBeVisible()
  })

  it('deletes the playing outline and returns to the Library', async () => {
    await pressButtons('Intent')

    await pressButtons('Outline options', 'Delete', 'Delete')

    expect(screen.getByText('No outlines yet')).toBeVisible()
  })
})

describe('the list while playing', () => {
  // FlashList's Jest setup makes rows 100 high. Two rows stay above the target.
  const ROW_22_SCROLL_Y = 1900
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo)

  async function playSecondRow() {
    const services = await renderOutline(createNumberedLines(100))
    await pressButtons('Rule 2')
    scrollTo.mockClear()
    return services
  }

  function skipTwentyRows({ audioSession }: FakeServices) {
    return runAndSettle(() => {
      for (let index = 0; index < 20; index += 1) {
        audioSession.sendRemoteCommand('next')
      }
    })
  }

  it('follows the current row', async () => {
    const services = await playSecondRow()

    await skipTwentyRows(services)

    expect(scrollTo.mock.lastCall).toMatchObject([{ y: ROW_22_SCROLL_Y }])
    expect(screen.queryByText('Back to current row')).toBeNull()
  })

  it('stops following once the user scrolls', async () => {
    const services = await playSecondRow()
    await dragList()

    await skipTwentyRows(services)

    expect(scrollTo).not.toHaveBeenCalled()
  })

  it('scrolls back to the current row on request', async () => {
    const services = await playSecondRow()
    await dragList()
    await skipTwentyRows(services)

    await pressButtons('Back to current row')

    expect(scrollTo.mock.lastCall).toMatchObject([{ y: ROW_22_SCROLL_Y }])
  })

  it('expands the section that hides the current row on request', async () => {
    await renderOutline(LINES)
    await pressButtons('Terms', 'Collapse Offer')

    await pressButtons('Back to current row')

    expect(screen.getByTestId('row-2')).toBeSelected()
  })

  it('never takes the resume row from the scroll position', async () => {
    const { audioSession, speechEngine } = await renderOutline(
      createNumberedLines(100)
    )
    await pressButtons('Rule 2', 'Pause')
    await dragList()
    await runAndSettle(() =>
      fireEvent.scroll(screen.getByTestId('row-list'), {
        nativeEvent: { contentOffset: { x: 0, y: 5000 } },
      })
    )

    await runAndSettle(() => audioSession.sendRemoteCommand('play'))

    expect(speechEngine.spokenTexts).toEqual(['Rule 2', 'Rule 2'])
  })
})

describe('an outline of 20,000 rows', () => {
  const renderRowText = jest.spyOn(rowTextModule, 'RowText')

  function getRenderedTexts(): string[] {
    return renderRowText.mock.calls.map(([{ row }]) => row.text)
  }

  async function playFirstRow() {
    const services = await renderOutline(createNumberedLines(20_000))
    await pressButtons('Rule 1')
    renderRowText.mockClear()
    return services
  }

  it('renders only the previous and the current row on a row change', async () => {
    const services = await playFirstRow()

    await listenToUtterances(services, 1)

    expect(getRenderedTexts()).toEqual(['Rule 1', 'Rule 2'])
  })

  it('renders only the swiped row on a swipe', async () => {
    await playFirstRow()

    await swipeRow(4)

    expect(getRenderedTexts()).toEqual(['Rule 5'])
  })
})
