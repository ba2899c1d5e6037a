import { t } from 'i18next'
import type { ReactNode } from 'react'
import { CardRow } from '@/components/CardRow'
import { Pill } from '@/components/Pill'
import { RadioIcon } from '@/components/RadioIcon'
import { Touchable } from '@/components/Touchable'

type VoiceRowProps = {
  label: string
  isEnhanced?: boolean
  requiresNetwork?: boolean
  isSelected: boolean
  onSelect: () => void
}

export function VoiceRow({
  label,
  isEnhanced = false,
  requiresNetwork = false,
  isSelected,
  onSelect,
}: VoiceRowProps): ReactNode {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <CardRow
        label={label}
        description={requiresNetwork ? t('voices.network') : undefined}
        descriptionColor="warning"
      >
        {isEnhanced && <Pill label={t('voices.enhanced')} />}
        <RadioIcon isSelected={isSelected} />
      </CardRow>
    </Touchable>
  )
}
