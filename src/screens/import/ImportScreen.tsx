import { t } from 'i18next'
import { type ReactNode, useEffect } from 'react'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { ScrollContent } from '@/components/ScrollContent'
import { Spinner } from '@/components/Spinner'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import { useFeatures } from '@/features/useFeatures'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { ImportFailureView } from './components/ImportFailureView'
import { ImportPreview } from './components/ImportPreview'

export default function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactNode {
  const { outlineImport } = useFeatures()
  const state = useStore(outlineImport.store)

  useEffect(() => () => outlineImport.discardFile(), [outlineImport])

  return (
    <Screen>
      <TopBar title={t('import.title')} exit="close" />
      {state.status === 'loading' && (
        <ScrollContent>
          <StatusMessage
            illustration={<Spinner />}
            title={t(`import.phases.${state.phase}`)}
            message={state.fileName}
          />
          <AppButton
            variant="tinted"
            label={t('common.cancel')}
            onPress={navigation.goBack}
          />
        </ScrollContent>
      )}
      {state.status === 'parsed' && (
        <ImportPreview
          fileName={state.fileName}
          parsedOutline={state.parsedOutline}
        />
      )}
      {state.status === 'failed' && (
        <ImportFailureView fileName={state.fileName} failure={state.failure} />
      )}
    </Screen>
  )
}
