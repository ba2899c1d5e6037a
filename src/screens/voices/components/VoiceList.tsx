import { t } from 'i18next'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { CardGroup } from '@/components/CardGroup'
import { GroupedList, type ListGroup } from '@/components/GroupedList'
import { useSettings, useUpdateSettings } from '@/features/settings/useSettings'
import type { LabeledVoice } from '@/features/voices/labelVoices'
import { useSpeechPreview } from '@/features/voices/useSpeechPreview'
import { spacing } from '@/theme/metrics'
import { VoiceRow } from './VoiceRow'

type VoiceListProps = { voices: LabeledVoice[] }

function groupByLanguage(voices: LabeledVoice[]): ListGroup<LabeledVoice>[] {
  const titles = new Set(voices.map(({ languageLabel }) => languageLabel))
  return [...titles].map((title) => ({
    title,
    items: voices.filter(({ languageLabel }) => languageLabel === title),
  }))
}

export function VoiceList({ voices }: VoiceListProps): ReactNode {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  const previewSpeech = useSpeechPreview()
  const selectedVoice = voices.find(({ id }) => id === settings.voiceId)

  function handleSelect(voiceId: string | null): void {
    updateSettings({ voiceId })
    previewSpeech(t('voices.sample'), voiceId)
  }

  return (
    <GroupedList
      groups={groupByLanguage(voices)}
      getKey={({ id }) => id}
      renderRow={(voice) => (
        <VoiceRow
          label={voice.label}
          isEnhanced={voice.isEnhanced}
          requiresNetwork={voice.requiresNetwork}
          isSelected={voice === selectedVoice}
          onSelect={() => handleSelect(voice.id)}
        />
      )}
      header={
        <View style={styles.header}>
          <Banner
            tone="primary"
            icon="sparkles"
            message={t(
              Platform.OS === 'android'
                ? 'voices.hint.android'
                : 'voices.hint.ios'
            )}
          />
          <CardGroup>
            <VoiceRow
              label={t('voices.default')}
              isSelected={!selectedVoice}
              onSelect={() => handleSelect(null)}
            />
          </CardGroup>
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
})
