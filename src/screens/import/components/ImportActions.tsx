import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppButton } from '@/components/AppButton'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { PaddedStack } from '@/components/PaddedStack'
import type { OutlineRevision } from '@/features/outlines/createDocument'
import type { Outline } from '@/features/outlines/Outline'
import { QuotaExceededError } from '@/features/subscription/quota'
import { useQuota } from '@/features/subscription/useQuota'
import { useSaveImport } from '../useSaveImport'

type ImportActionsProps = {
  revision: OutlineRevision
  replaceableOutline: Outline | undefined
}

export function ImportActions({
  revision,
  replaceableOutline,
}: ImportActionsProps): ReactNode {
  const { outlineCount, outlineLimit, canAddOutline } = useQuota()
  const { error, isPending, mutate, variables } = useSaveImport(revision)
  const isAdding = isPending && variables === null
  const isReplacing = isPending && !isAdding

  function getHint(): string {
    if (replaceableOutline) {
      return t('import.replaceHint', { title: replaceableOutline.title })
    }
    if (!canAddOutline)
      return t('import.fullHint', { outlineCount, outlineLimit })
    const number = outlineCount + 1
    return Number.isFinite(outlineLimit)
      ? t('import.slotHint', { number, outlineLimit })
      : t('import.unlimitedHint', { number })
  }

  return (
    <PaddedStack>
      {error && !(error instanceof QuotaExceededError) && (
        <Banner tone="error" message={t('common.saveFailure')} />
      )}
      <AppText variant="caption" color="textSupporting" isCentered>
        {getHint()}
      </AppText>
      {replaceableOutline && (
        <AppButton
          label={t('import.replace')}
          isBusy={isReplacing}
          isDisabled={isAdding}
          onPress={() => mutate(replaceableOutline.id)}
        />
      )}
      <AppButton
        variant={replaceableOutline ? 'tinted' : 'filled'}
        label={replaceableOutline ? t('import.keepBoth') : t('common.save')}
        isBusy={isAdding}
        isDisabled={isReplacing}
        onPress={() => mutate(null)}
      />
    </PaddedStack>
  )
}
