import { t } from 'i18next'
import type { ReactNode } from 'react'
import { FilledIcon } from '@/components/FilledIcon'
import { IconButton } from '@/components/IconButton'
import { findNextRow } from '@/features/playback/playbackOrder'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'

type NextRowButtonProps = { playback: LoadedPlayback; iconSize: number }

export function NextRowButton({
  playback: { document, position },
  iconSize,
}: NextRowButtonProps): ReactNode {
  const { controller } = useFeatures()
  return (
    <IconButton
      icon={<FilledIcon name="next" size={iconSize} />}
      label={t('player.nextRow')}
      disabled={findNextRow(document, position.row) === null}
      onPress={() => controller.skipForward()}
    />
  )
}
