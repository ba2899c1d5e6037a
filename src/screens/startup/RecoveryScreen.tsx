import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppButton } from '@/components/AppButton'
import { IconBadge } from '@/components/IconBadge'
import { ScreenFrame } from '@/components/ScreenFrame'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'

type RecoveryScreenProps = { cause: 'storage' | 'render'; onRetry: () => void }

export default function RecoveryScreen({
  cause,
  onRetry,
}: RecoveryScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <ScrollContent>
        <StatusMessage
          illustration={<IconBadge icon="triangle-alert" tone="warning" />}
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
        />
        <AppButton label={t('common.tryAgain')} onPress={onRetry} />
      </ScrollContent>
    </ScreenFrame>
  )
}
