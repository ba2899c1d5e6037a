import { t } from 'i18next'
import type { ReactNode } from 'react'
import { CardGroup } from '@/components/CardGroup'
import { CardRow } from '@/components/CardRow'
import { IconBadge } from '@/components/IconBadge'
import { StatusMessage } from '@/components/StatusMessage'

export function ConnectPrompt(): ReactNode {
  return (
    <StatusMessage
      illustration={<IconBadge icon="cloud" />}
      title={t('dropbox.intro.title')}
      message={t('dropbox.intro.message')}
    >
      <CardGroup>
        <CardRow icon="folder-open" label={t('dropbox.intro.folder')} />
        <CardRow icon="refresh-cw" label={t('dropbox.intro.edits')} />
        <CardRow icon="shield-check" label={t('dropbox.intro.privacy')} />
      </CardGroup>
    </StatusMessage>
  )
}
