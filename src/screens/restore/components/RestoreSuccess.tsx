import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppButton } from '@/components/AppButton'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import { useQuota } from '@/features/subscription/useQuota'
import { useRootNavigation } from '@/navigation/useRootNavigation'

export function RestoreSuccess(): ReactNode {
  const navigation = useRootNavigation()
  const lockedCount = useQuota().lockedOutlineIds.length

  return (
    <ScrollContent>
      <StatusMessage
        illustration={<IconBadge icon="check" tone="success" />}
        title={t('backup.success.title')}
        message={t('backup.success.message', { count: lockedCount })}
      />
      {lockedCount > 0 && (
        <AppButton
          variant="tinted"
          label={t('subscription.seePlans')}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      <AppButton
        label={t('backup.success.openLibrary')}
        onPress={navigation.popToTop}
      />
    </ScrollContent>
  )
}
