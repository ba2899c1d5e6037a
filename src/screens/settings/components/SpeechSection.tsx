import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { CardGroup } from '@/components/CardGroup'
import { NavigationRow } from '@/components/NavigationRow'
import { SwitchRow } from '@/components/SwitchRow'
import { useSettings, useUpdateSettings } from '@/features/settings/useSettings'
import { useFeatures } from '@/features/useFeatures'
import { useVoices } from '@/features/voices/useVoices'
import { useRootNavigation } from '@/navigation/useRootNavigation'

export function SpeechSection(): ReactNode {
  const navigation = useRootNavigation()
  const { voiceId, expandAbbreviations } = useSettings()
  const updateSettings = useUpdateSettings()
  const { abbreviations } = useStore(useFeatures().abbreviations.store)
  const voice = useVoices().data?.find(({ id }) => id === voiceId)

  return (
    <CardGroup>
      <NavigationRow
        icon="speech"
        label={t('voices.title')}
        value={voice?.label ?? t('voices.default')}
        onPress={() => navigation.navigate('Voices')}
      />
      <SwitchRow
        icon="whole-word"
        label={t('settings.expandAbbreviations')}
        isOn={expandAbbreviations}
        onChange={(isOn) => updateSettings({ expandAbbreviations: isOn })}
      />
      <NavigationRow
        icon="book-a"
        label={t('abbreviations.title')}
        value={String(abbreviations.length)}
        onPress={() => navigation.navigate('Abbreviations')}
      />
    </CardGroup>
  )
}
