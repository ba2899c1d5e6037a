import type { AccessibilityProps } from 'react-native'
import type { LabeledAction } from '@/utils/LabeledAction'

/** Offers `actions` in a screen reader's actions menu. */
export function buildAccessibilityActions(
  actions: LabeledAction[]
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  }
}
