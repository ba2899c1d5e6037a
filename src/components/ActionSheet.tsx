import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { MAIN_BUTTON_HEIGHT, spacing } from '@/theme/metrics'
import type { LabeledAction } from '@/utils/LabeledAction'
import { AppText } from './AppText'
import { BottomSheet } from './BottomSheet'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

export type SheetAction = LabeledAction & {
  icon?: IconName
  isDestructive?: boolean
  isDisabled?: boolean
  isSelected?: boolean
}

type ActionSheetProps = {
  title: string
  subtitle: string
  actions: SheetAction[]
  onDismiss: () => void
}

function getActionColor(action: SheetAction): ColorName {
  if (action.isDestructive) return 'error'
  return action.isSelected ? 'primary' : 'text'
}

export function ActionSheet({
  title,
  subtitle,
  actions,
  onDismiss,
}: ActionSheetProps): ReactNode {
  return (
    <BottomSheet title={title} subtitle={subtitle} onDismiss={onDismiss}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          accessibilityLabel={action.label}
          aria-selected={action.isSelected}
          disabled={action.isDisabled}
          onPress={() => {
            onDismiss()
            action.onPress()
          }}
          style={styles.action}
        >
          {action.icon && (
            <Icon name={action.icon} color={getActionColor(action)} />
          )}
          <AppText
            variant={action.isSelected ? 'bodyStrong' : 'body'}
            color={getActionColor(action)}
            style={styles.label}
          >
            {action.label}
          </AppText>
          {action.isSelected && <Icon name="check" color="primary" />}
        </Touchable>
      ))}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
})
