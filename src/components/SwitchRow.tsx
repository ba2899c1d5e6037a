import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { CardRow } from './CardRow'
import type { IconName } from './Icon'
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
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      </CardRow>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'box-only' },
})
