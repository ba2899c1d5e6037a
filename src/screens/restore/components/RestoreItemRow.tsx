import { t } from 'i18next'
import type { ReactNode } from 'react'
import { CardRow } from '@/components/CardRow'
import { Icon } from '@/components/Icon'
import type { RestoreItem } from '@/features/backup/planRestore'
import { joinCaption } from '@/i18n/formatters'

const OUTCOME_STYLES = {
  new: { icon: 'plus', color: 'success' },
  locked: { icon: 'lock', color: 'warning' },
  kept: { icon: 'check', color: 'textSupporting' },
  replaced: { icon: 'refresh-cw', color: 'warning' },
} as const

type RestoreItemRowProps = { item: RestoreItem; shouldReplaceExisting: boolean }

export function RestoreItemRow({
  item: { outline, status },
  shouldReplaceExisting,
}: RestoreItemRowProps): ReactNode {
  const existingOutcome = shouldReplaceExisting ? 'replaced' : 'kept'
  const outcome = status === 'existing' ? existingOutcome : status
  const { icon, color } = OUTCOME_STYLES[outcome]

  return (
    <CardRow
      icon="book-text"
      label={outline.title}
      description={joinCaption([
        t(`backup.outcomes.${outcome}`),
        t('units.rows', { count: outline.rows.length }),
      ])}
      descriptionColor={color}
    >
      <Icon name={icon} size={18} color={color} />
    </CardRow>
  )
}
