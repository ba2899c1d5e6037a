import type { ReactNode } from 'react'
import { PlayPauseButton } from '@/components/PlayPauseButton'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'

type PlaybackToggleButtonProps = { playback: LoadedPlayback; size: number }

export function PlaybackToggleButton({
  playback,
  size,
}: PlaybackToggleButtonProps): ReactNode {
  const { controller } = useFeatures()
  const isPlaying = playback.status === 'playing'

  return (
    <PlayPauseButton
      size={size}
      isPlaying={isPlaying}
      isDisabled={playback.document.outline.playableRowCount === 0}
      onPress={() =>
        isPlaying ? controller.pausePlayback() : controller.resumePlayback()
      }
    />
  )
}
