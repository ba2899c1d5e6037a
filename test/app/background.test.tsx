import { screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { createNumberedLines } from '../support/outlines'
import { renderOutline, renderPlayer } from '../support/renderApp'
import {
  listenToUtterances,
  pressButtons,
  runAndSettle,
} from '../support/userActions'

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo)

function setIsForeground({ device }, isForeground) {
  return runAndSettle(() => device.foregroundEvents.emitEvent(isForeground))
}

async function listenInBackground() {
  const services = await renderOutline(createNumberedLines(40))
  await pressButtons('Play')
  await setIsForeground(services, false)
  scrollTo.mockClear()
  await listenToUtterances(services, 20)
  return services
}

it('does not scroll the outline in the background', async () => {
  await listenInBackground()

  expect(scrollTo).not.toHaveBeenCalled()
})

it('scrolls to the current row on returning to the foreground', async () => {
  const services = await listenInBackground()

  await setIsForeground(services, true)

  expect(scrollTo).toHaveBeenCalled()
})

it('highlights no word in the background', async () => {
  const services = await renderPlayer('D owes P a duty')
  await setIsForeground(services, false)

  await runAndSettle(() => services.speechEngine.reportWord('duty'))

  expect(screen.queryByTestId('highlight')).toBeNull()
})
