import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MAIN_BUTTON_HEIGHT, spacing } from '@/theme/metrics'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

type CardRowProps = {
  label: string
  icon?: IconName
  description?: string
  descriptionColor?: ColorName
  /** Shown at the trailing edge. */
  children?: ReactNode
}

export function CardRow({
  label,
  icon,
  description,
  descriptionColor = 'textSupporting',
  children,
}: CardRowProps): ReactNode {
  const hasDescription = description !== undefined
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color="textSupporting" />}
      <View style={styles.texts}>
        <AppText variant={hasDescription ? 'bodyMedium' : 'body'}>
          {label}
        </AppText>
        {hasDescription && (
          <AppText variant="caption" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MAIN_BUTTON_HEIGHT,
  },
  texts: { flex: 1, minWidth: '40%', paddingVertical: 10 },
})
