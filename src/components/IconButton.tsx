import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

type IconButtonProps = TouchableProps & {
  icon: IconName | ReactElement
  label: string
  size?: number
  color?: ColorName
}

export function IconButton({
  icon,
  label,
  size = 22,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={label}
      style={[styles.button, style]}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} size={size} color={color} />
      ) : (
        icon
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})
