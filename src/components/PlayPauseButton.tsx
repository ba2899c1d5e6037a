import { t } from 'i18next'
import type { ReactNode } from 'react'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { FilledIcon } from './FilledIcon'
import { IconButton } from './IconButton'

type PlayPauseButtonProps = {
  size: number
  isPlaying: boolean
  isDisabled?: boolean
  label?: string
  onPress: () => void
}

export function PlayPauseButton({
  size,
  isPlaying,
  isDisabled = false,
  label,
  onPress,
}: PlayPauseButtonProps): ReactNode {
  const colors = useColors()
  const action = isPlaying ? 'pause' : 'play'

  return (
    <IconButton
      icon={<FilledIcon name={action} size={size * 0.46} color="onPrimary" />}
      label={label ?? t(`common.${action}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={{
        width: size,
        height: size,
        borderRadius: radii.round,
        backgroundColor: colors.primary,
      }}
    />
  )
}
