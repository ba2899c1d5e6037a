import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Pill, type PillProps } from './Pill'
import { Touchable } from './Touchable'

type PillButtonProps = PillProps & {
  accessibilityLabel?: string
  onPress: () => void
}

export function PillButton({
  accessibilityLabel,
  onPress,
  ...pillProps
}: PillButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? pillProps.label}
      onPress={onPress}
      style={styles.button}
    >
      <Pill {...pillProps} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center' },
})
