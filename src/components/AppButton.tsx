import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import type { ColorName } from '@/theme/colors'
import {
  DISABLED_OPACITY,
  MAIN_BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

type ButtonVariant = 'filled' | 'tinted' | 'text' | 'destructive'

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName }
> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tinted: { content: 'primary', fill: 'primaryContainer' },
  text: { content: 'primary' },
  destructive: { content: 'error' },
}

type AppButtonProps = {
  label: string
  variant?: ButtonVariant
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  onPress: () => void
}

export function AppButton({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  onPress,
}: AppButtonProps): ReactNode {
  const colors = useColors()
  const { content, fill } = VARIANT_COLORS[variant]

  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        fill && styles.mainButton,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[content]} />}
        {icon && !isBusy && <Icon name={icon} color={content} />}
        <AppText
          variant={fill ? 'heading' : 'bodyStrong'}
          color={content}
          isCentered
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  mainButton: { minHeight: MAIN_BUTTON_HEIGHT },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
})
