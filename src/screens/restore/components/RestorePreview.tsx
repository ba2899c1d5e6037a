import { useMutation } from '@tanstack/react-query'
import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { AppButton } from '@/components/AppButton'
import { Banner } from '@/components/Banner'
import { CardGroup } from '@/components/CardGroup'
import { CardRow } from '@/components/CardRow'
import { PaddedStack } from '@/components/PaddedStack'
import { ScrollContent } from '@/components/ScrollContent'
import { SwitchRow } from '@/components/SwitchRow'
import type { Backup } from '@/features/backup/backupSchema'
import { planRestore } from '@/features/backup/planRestore'
import { restoreBackup } from '@/features/backup/restoreBackup'
import { useQuota } from '@/features/subscription/useQuota'
import { useFeatures } from '@/features/useFeatures'
import { formatDate } from '@/i18n/formatters'
import { waitForPaint } from '@/utils/waitForPaint'
import { RestoreItemRow } from './RestoreItemRow'
import { RestoreSuccess } from './RestoreSuccess'

type RestorePreviewProps = { backup: Backup }

export function RestorePreview({ backup }: RestorePreviewProps): ReactNode {
  const features = useFeatures()
  const { outlineLimit } = useQuota()
  const [shouldReplaceExisting, setShouldReplaceExisting] = useState(false)
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(true)
  const restoration = useMutation({
    mutationFn: async () => {
      await waitForPaint()
      await restoreBackup(features, backup, {
        shouldReplaceExisting,
        shouldRestoreSettings,
      })
    },
  })
  if (restoration.isSuccess) return <RestoreSuccess />

  const items = planRestore(
    backup.outlines,
    features.library.getOutlines(),
    outlineLimit
  )
  return (
    <>
      <ScrollContent>
        <CardGroup
          title={t('backup.createdOn', { date: formatDate(backup.createdAt) })}
        >
          {items.length === 0 && <CardRow label={t('backup.noOutlines')} />}
          {items.map((item) => (
            <RestoreItemRow
              key={item.outline.id}
              item={item}
              shouldReplaceExisting={shouldReplaceExisting}
            />
          ))}
        </CardGroup>
        <CardGroup title={t('backup.options')}>
          {items.some(({ status }) => status === 'existing') && (
            <SwitchRow
              icon="refresh-cw"
              label={t('backup.replaceExisting.label')}
              description={t('backup.replaceExisting.description')}
              isOn={shouldReplaceExisting}
              onChange={setShouldReplaceExisting}
            />
          )}
          <SwitchRow
            icon="settings"
            label={t('backup.restoreSettings.label')}
            description={t('backup.restoreSettings.description')}
            isOn={shouldRestoreSettings}
            onChange={setShouldRestoreSettings}
          />
        </CardGroup>
      </ScrollContent>
      <PaddedStack>
        {restoration.isError && (
          <Banner tone="error" message={t('backup.restoreFailure')} />
        )}
        <AppButton
          label={t('common.restore')}
          isBusy={restoration.isPending}
          onPress={restoration.mutate}
        />
      </PaddedStack>
    </>
  )
}
