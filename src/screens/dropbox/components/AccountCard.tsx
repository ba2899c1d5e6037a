import { formatDistanceToNow } from 'date-fns/formatDistanceToNow'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { IconBadge } from '@/components/IconBadge'
import type { DropboxLink } from '@/features/dropbox/dropboxState'
import { formatBreadcrumb } from '@/features/outlines/breadcrumb'
import { useFeatures } from '@/features/useFeatures'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import { usePolledValue } from '@/utils/usePolledValue'

type AccountCardProps = { link: DropboxLink }

export function AccountCard({ link }: AccountCardProps): ReactNode {
  const { dropbox } = useFeatures()
  const { operation } = useStore(dropbox.activityStore)
  const lastSyncText = usePolledValue(() =>
    link.lastSyncAt === null
      ? t('dropbox.neverSynced')
      : t('dropbox.lastSynced', { age: formatDistanceToNow(link.lastSyncAt) })
  )

  return (
    <Card style={styles.card}>
      <View style={styles.account}>
        <IconBadge icon="cloud" size={MIN_TOUCH_SIZE} />
        <View style={styles.labels}>
          <AppText variant="heading">{link.accountLabel}</AppText>
          <AppText variant="caption" color="textSupporting">
            {formatBreadcrumb(link.directoryLabel.split('/'))}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textSupporting">
        {lastSyncText}
      </AppText>
      {link.status === 'expired' ? (
        <AppButton
          icon="refresh-cw"
          label={t('dropbox.reconnect')}
          isBusy={operation === 'connecting'}
          onPress={() => dropbox.connectAccount()}
        />
      ) : (
        <AppButton
          icon="refresh-cw"
          label={t(
            operation === 'syncing' ? 'dropbox.syncing' : 'dropbox.syncNow'
          )}
          isBusy={operation === 'syncing'}
          onPress={() => dropbox.syncFolder()}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
})
