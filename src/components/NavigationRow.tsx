import type { ReactNode } from 'react'
import { AppText } from './AppText'
import { CardRow } from './CardRow'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Touchable } from './Touchable'

type NavigationRowProps = {
  label: string
  icon?: IconName
  value?: string
  isBusy?: boolean
  onPress: () => void
}

export function NavigationRow({
  label,
  icon,
  value,
  isBusy = false,
  onPress,
}: NavigationRowProps): ReactNode {
  const hasValue = value !== undefined
  return (
    <Touchable
      accessibilityLabel={hasValue ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
    >
      <CardRow label={label} icon={icon}>
        {hasValue && <AppText color="textSupporting">{value}</AppText>}
        {isBusy ? (
          <Spinner size="small" />
        ) : (
          <Icon name="chevron-right" size={18} color="textSupporting" />
        )}
      </CardRow>
    </Touchable>
  )
}
