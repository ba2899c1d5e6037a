import { t } from 'i18next'
import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { PaddedStack } from '@/components/PaddedStack'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import { useQuota } from '@/features/subscription/useQuota'
import { useFeatures } from '@/features/useFeatures'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { MiniPlayer } from '@/screens/shared/MiniPlayer'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { ResumeBar } from './ResumeBar'

type OutlineFooterProps = { document: OutlineDocument }

export function OutlineFooter({ document }: OutlineFooterProps): ReactNode {
  const navigation = useRootNavigation()
  const { controller } = useFeatures()
  const { lockedOutlineIds, outlineLimit } = useQuota()
  const { id, playableRowCount } = document.outline
  const isLoaded = useDeferredStore(
    controller.store,
    ({ position }) => position?.outlineId === id
  )

  if (isLoaded) {
    return playableRowCount > 0 ? (
      <MiniPlayer />
    ) : (
      <ResumeBar document={document} />
    )
  }
  return (
    <>
      {lockedOutlineIds.includes(id) ? (
        <PaddedStack>
          <Banner
            icon="lock"
            message={t('subscription.lockedReason', { outlineLimit })}
            action={{
              label: t('subscription.seePlans'),
              onPress: () => navigation.navigate('Paywall', {}),
            }}
          />
        </PaddedStack>
      ) : (
        <ResumeBar document={document} />
      )}
      <MiniPlayer />
    </>
  )
}
