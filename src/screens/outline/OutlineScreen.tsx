import { t } from 'i18next'
import { type ReactNode, useEffect } from 'react'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { SkeletonList } from '@/components/SkeletonList'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import { findOutline } from '@/features/outlines/libraryState'
import { useOpenDocument } from '@/features/outlines/useOpenDocument'
import { useFeatures } from '@/features/useFeatures'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { OutlineFooter } from './components/OutlineFooter'
import { OutlineHeader } from './components/OutlineHeader'
import { RowList } from './components/RowList'

export default function OutlineScreen({
  navigation,
  route,
}: ScreenProps<'Outline'>): ReactNode {
  const { outlineId, focus } = route.params
  const { library } = useFeatures()
  const { document, hasFailed } = useOpenDocument(outlineId)
  const title = useDeferredStore(
    library.store,
    (state) => findOutline(state, outlineId)?.title
  )
  const isDeleted = title === undefined

  useEffect(() => {
    if (isDeleted) navigation.popToTop()
  }, [isDeleted, navigation])

  if (document) {
    return (
      <Screen footer={<OutlineFooter document={document} />}>
        <OutlineHeader document={document} />
        <RowList key={outlineId} document={document} focus={focus} />
      </Screen>
    )
  }

  return (
    <Screen>
      <TopBar title={title} />
      <ScrollContent>
        {hasFailed ? (
          <StatusMessage
            illustration={<IconBadge icon="file-x" tone="error" />}
            title={t('outline.loadFailure.title')}
            message={t('outline.loadFailure.message')}
          />
        ) : (
          <SkeletonList />
        )}
      </ScrollContent>
    </Screen>
  )
}
