import type { ReactNode } from 'react'
import { CardRow } from './CardRow'
import type { IconName } from './Icon'
import { SwitchIndicator } from './SwitchIndicator'
import { Touchable } from './Touchable'

type SwitchRowProps = {
  label: string
  icon: IconName
  description?: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({
  label,
  icon,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <CardRow label={label} icon={icon} description={description}>
        <SwitchIndicator isOn={isOn} />
      </CardRow>
    </Touchable>
  )
}
