import { fireEvent, type screen } from '@testing-library/react-native'
import { runAndSettle } from './userActions'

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
