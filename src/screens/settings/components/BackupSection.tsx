import { t } from 'i18next'
import type { ReactNode } from 'react'
import { CardGroup } from '@/components/CardGroup'
import { NavigationRow } from '@/components/NavigationRow'
import { useShareBackup } from '@/features/backup/useShareBackup'
import { useRootNavigation } from '@/navigation/useRootNavigation'

export function BackupSection(): ReactNode {
  const navigation = useRootNavigation()
  const sharing = useShareBackup()

  return (
    <CardGroup title={t('settings.yourData')}>
      <NavigationRow
        icon="share"
        label={t('backup.create')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <NavigationRow
        icon="archive-restore"
        label={t('backup.restoreFrom')}
        onPress={() => navigation.navigate('Restore')}
      />
    </CardGroup>
  )
}
