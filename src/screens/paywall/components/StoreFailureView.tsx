import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppButton } from '@/components/AppButton'
import { IconBadge } from '@/components/IconBadge'
import { StatusMessage } from '@/components/StatusMessage'
import type { BillingErrorCode } from '@/services/Billing'

const ERROR_ICONS = {
  unavailable: 'store',
  offline: 'wifi-off',
  failed: 'triangle-alert',
} as const

type StoreFailureViewProps = {
  errorCode: BillingErrorCode
  onRetry: () => void
  onClose: () => void
}

export function StoreFailureView({
  errorCode,
  onRetry,
  onClose,
}: StoreFailureViewProps): ReactNode {
  return (
    <>
      <StatusMessage
        illustration={
          <IconBadge icon={ERROR_ICONS[errorCode]} tone="warning" />
        }
        title={t(`paywall.storeErrors.${errorCode}.title`)}
        message={t(`paywall.storeErrors.${errorCode}.message`)}
      />
      {errorCode === 'unavailable' ? (
        <AppButton label={t('paywall.goBack')} onPress={onClose} />
      ) : (
        <AppButton label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </>
  )
}
