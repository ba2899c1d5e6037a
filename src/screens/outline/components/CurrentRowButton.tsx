import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PillButton } from '@/components/PillButton'
import { spacing } from '@/theme/metrics'

type CurrentRowButtonProps = { onPress: () => void }

export function CurrentRowButton({
  onPress,
}: CurrentRowButtonProps): ReactNode {
  return (
    <View style={styles.container}>
      <PillButton
        icon="locate-fixed"
        label={t('outline.backToCurrent')}
        color="onPrimary"
        fill="primary"
        onPress={onPress}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
})
