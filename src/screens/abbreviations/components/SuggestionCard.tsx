import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { PillButton } from '@/components/PillButton'
import type { UnknownShorthand } from '@/features/abbreviations/findUnknownShorthand'
import { joinCaption } from '@/i18n/formatters'
import { spacing } from '@/theme/metrics'

type SuggestionCardProps = {
  suggestions: UnknownShorthand[]
  onSelect: (suggestion: UnknownShorthand) => void
}

export function SuggestionCard({
  suggestions,
  onSelect,
}: SuggestionCardProps): ReactNode {
  if (suggestions.length === 0) return null

  return (
    <Card fill="rowHighlight" style={styles.card}>
      <AppText accessibilityRole="header" variant="heading">
        {t('abbreviations.found.title')}
      </AppText>
      <AppText variant="caption" color="textSupporting">
        {t('abbreviations.found.message')}
      </AppText>
      <View style={styles.suggestions}>
        {suggestions.map((suggestion) => (
          <PillButton
            key={suggestion.short}
            icon="plus"
            color="text"
            fill="background"
            label={joinCaption([suggestion.short, String(suggestion.count)])}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingBottom: spacing.sm },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
})
