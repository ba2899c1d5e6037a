import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { RefreshControl } from 'react-native'
import { useIsOnline } from '@/api/useIsOnline'
import { AppButton } from '@/components/AppButton'
import { Banner } from '@/components/Banner'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { SkeletonList } from '@/components/SkeletonList'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import { useTutorials } from '@/features/tutorials/useTutorials'
import { Screen } from '@/screens/shared/Screen'
import { useColors } from '@/theme/useColors'
import { THUMBNAIL_SIZE, TutorialListItem } from './components/TutorialListItem'

export default function TutorialsScreen(): ReactNode {
  const { primary } = useColors()
  const { data: tutorials, isError, isFetching, refetch } = useTutorials()
  const isUnreachable = !useIsOnline() || isError
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true)
    await refetch()
    setIsRefreshing(false)
  }
  const retryAction = { label: t('common.tryAgain'), onPress: handleRefresh }

  function renderEmptyState(): ReactNode {
    if (isFetching) return <SkeletonList thumbnailSize={THUMBNAIL_SIZE} />
    const state = isUnreachable ? 'offline' : 'empty'
    return (
      <StatusMessage
        illustration={
          isUnreachable ? (
            <IconBadge icon="wifi-off" tone="warning" />
          ) : (
            <IconBadge icon="circle-play" />
          )
        }
        title={t(`tutorials.${state}.title`)}
        message={t(`tutorials.${state}.message`)}
      >
        <AppButton variant="tinted" {...retryAction} />
      </StatusMessage>
    )
  }

  return (
    <Screen>
      <TopBar title={t('tutorials.title')} />
      <ScrollContent
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            colors={[primary]}
            tintColor={primary}
          />
        }
      >
        {tutorials.length === 0 && renderEmptyState()}
        {tutorials.length > 0 && isUnreachable && (
          <Banner
            icon="wifi-off"
            message={t('tutorials.offline.title')}
            action={retryAction}
          />
        )}
        {tutorials.map((tutorial, index) => (
          <TutorialListItem
            key={tutorial.id}
            tutorial={tutorial}
            colorIndex={index}
          />
        ))}
      </ScrollContent>
    </Screen>
  )
}
