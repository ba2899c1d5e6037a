import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { AppDialog } from '@/components/AppDialog'
import { AppText } from '@/components/AppText'
import { PaddedStack } from '@/components/PaddedStack'
import { isBuiltInId } from '@/features/abbreviations/applyAbbreviationEdits'
import { useFeatures } from '@/features/useFeatures'

export function RestoreBuiltInsButton(): ReactNode {
  const { abbreviations, notices } = useFeatures()
  const [isConfirming, setIsConfirming] = useState(false)
  const changedPairCount = useStore(
    abbreviations.store,
    ({ edits }) => edits.filter(({ id }) => isBuiltInId(id)).length
  )
  if (changedPairCount === 0) return null

  function handleConfirm(): void {
    setIsConfirming(false)
    abbreviations.restoreBuiltInPairs().catch(notices.showSaveFailure)
  }

  return (
    <PaddedStack>
      <AppButton
        variant="text"
        label={t('abbreviations.restore.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          title={t('abbreviations.restore.title')}
          confirmLabel={t('common.restore')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        >
          <AppText color="textSupporting">
            {t('abbreviations.restore.message', { count: changedPairCount })}
          </AppText>
        </AppDialog>
      )}
    </PaddedStack>
  )
}
