import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { TextLink } from '@/components/TextLink'
import { getEffectivePace } from '@/features/outlines/listeningTime'
import type { Outline } from '@/features/outlines/Outline'
import type { OutlineChanges } from '@/features/outlines/OutlineLibrary'
import { useSettings } from '@/features/settings/useSettings'
import { useFeatures } from '@/features/useFeatures'
import { PaceSliders } from '@/screens/shared/PaceSliders'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'

type PaceCardProps = { outline: Outline }

export function PaceCard({ outline }: PaceCardProps): ReactNode {
  const { library, notices } = useFeatures()
  const pace = getEffectivePace(outline, useSettings())
  const hasOverride =
    outline.speedOverride !== null || outline.delayOverrideSec !== null

  function saveOverrides(changes: OutlineChanges): void {
    library.updateOutline(outline.id, changes).catch(notices.showSaveFailure)
  }

  return (
    <Card style={styles.card}>
      <PaceSliders
        pace={pace}
        onSpeedChange={(speedOverride) => saveOverrides({ speedOverride })}
        onDelayChange={(delayOverrideSec) =>
          saveOverrides({ delayOverrideSec })
        }
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSupporting">
          {t(hasOverride ? 'pace.savedForOutline' : 'pace.usingGlobal')}
        </AppText>
        {hasOverride && (
          <TextLink
            label={t('pace.reset')}
            onPress={() =>
              saveOverrides({ speedOverride: null, delayOverrideSec: null })
            }
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
  },
})
