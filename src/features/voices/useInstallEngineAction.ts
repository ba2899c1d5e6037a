import { t } from 'i18next'
import { useFeatures } from '@/features/useFeatures'
import type { LabeledAction } from '@/utils/LabeledAction'

export function useInstallEngineAction(): LabeledAction {
  const { notices, services } = useFeatures()
  return {
    label: t('voices.installEngine'),
    onPress: () =>
      services.speechEngine
        .requestEngineInstall()
        .catch(notices.showOpenFailure),
  }
}
