import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/theme/metrics'

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>
}

/** A button with the minimum touch size and pressed and disabled styles. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.55 },
  disabled: { opacity: DISABLED_OPACITY },
})
