import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

type TextLinkProps = { label: string; color?: ColorName; onPress: () => void }

export function TextLink({
  label,
  color = 'primary',
  onPress,
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant="captionStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
})
