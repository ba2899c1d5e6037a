import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import type { AbbreviationPair } from '@/features/abbreviations/createAbbreviationExpander'
import { MAIN_BUTTON_HEIGHT, spacing } from '@/theme/metrics'

type AbbreviationRowProps = {
  pair: AbbreviationPair
  onEdit: () => void
  onHear: () => void
}

export function AbbreviationRow({
  pair: { short, spoken },
  onEdit,
  onHear,
}: AbbreviationRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('abbreviations.editPair', { short, spoken })}
        onPress={onEdit}
        style={styles.pair}
      >
        <AppText variant="rowSection" style={styles.short}>
          {short}
        </AppText>
        <AppText color="textSupporting">{spoken}</AppText>
      </Touchable>
      <IconButton
        icon="volume-2"
        size={20}
        color="primary"
        label={t('abbreviations.hearPair', { short })}
        onPress={onHear}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.md },
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingVertical: spacing.sm,
  },
  short: { minWidth: 68 },
})
