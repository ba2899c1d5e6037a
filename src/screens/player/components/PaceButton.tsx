import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { BottomSheet } from '@/components/BottomSheet'
import { PaddedStack } from '@/components/PaddedStack'
import { getEffectivePace } from '@/features/outlines/listeningTime'
import type { Outline } from '@/features/outlines/Outline'
import { useSettings } from '@/features/settings/useSettings'
import { formatSpeed } from '@/i18n/formatters'
import { PaceCard } from './PaceCard'
import { ToolButton } from './ToolButton'

type PaceButtonProps = { outline: Outline }

/** Opens the sliders in a sheet, where the screen has no room for them. */
export function PaceButton({ outline }: PaceButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const { speed } = getEffectivePace(outline, useSettings())

  return (
    <>
      <ToolButton
        icon="gauge"
        label={formatSpeed(speed)}
        accessibilityLabel={t('pace.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('pace.title')}
          subtitle={outline.title}
          onDismiss={() => setIsOpen(false)}
        >
          <PaddedStack>
            <PaceCard outline={outline} />
          </PaddedStack>
        </BottomSheet>
      )}
    </>
  )
}
