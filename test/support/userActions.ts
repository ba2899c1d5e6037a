import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import type { FakeServices } from '../fakes/createFakeServices'
import { createIncomingFile } from '../fakes/FakeFileTransfer'
import { flushPromises } from './flushPromises'
import { getSlider } from './screenQueries'

const FRAME_DURATION_MS = 17
const SETTLE_FRAME_COUNT = 5

/** Runs `action`, then lets promises, renders and a few frames complete. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => void action())
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
    await act(async () => {
      await flushPromises()
      jest.advanceTimersByTime(FRAME_DURATION_MS)
    })
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  await runAndSettle(() =>
    fireEvent.press(screen.getAllByRole(role, { name })[0])
  )
}

/** Presses the buttons with these names, one after another. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name)
}

export async function typeText(label: string, text: string) {
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  )
}

/** Completes the rename dialog, which must be open. */
export async function submitTitle(title: string) {
  await typeText('Title', title)
  await pressButtons('Rename')
}

export async function swipeElement(testId: string, translationX: number) {
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX },
    ])
  )
}

export async function swipeRow(rowIndex: number) {
  await swipeElement(`swipe-row-${rowIndex}`, 100)
}

export async function dragSlider(label: string, value: number) {
  const slider = getSlider(label).findByProps({ tapToSeek: true })
  await runAndSettle(() => slider.props.onValueChange(value))
  await runAndSettle(() => slider.props.onSlidingComplete(value))
}

/** Picks a file from the Library, which opens the import preview. */
export async function pickFile(
  { fileTransfer }: FakeServices,
  fileName: string,
  content: string | Uint8Array
) {
  fileTransfer.pickedFile = createIncomingFile(fileName, content)
  await pressButtons('Import')
}

/** Finishes `utteranceCount` utterances and the pause after each. */
export async function listenToUtterances(
  { audioSession, speechEngine }: FakeServices,
  utteranceCount: number
) {
  for (let index = 0; index < utteranceCount; index += 1) {
    await runAndSettle(() => speechEngine.finishUtterance())
    await runAndSettle(() => audioSession.finishDelay())
  }
}

/** Performs an action that `element` offers, as a screen reader does. */
export async function performAccessibilityAction(
  element: ReturnType<typeof screen.getByRole>,
  actionName: string
) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName })
  )
  await runAndSettle(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  )
}
