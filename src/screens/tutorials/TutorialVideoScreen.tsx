import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { type ReactNode, useCallback } from 'react'
import { StatusBar } from 'react-native'
import { TopBar } from '@/components/TopBar'
import { useFeatures } from '@/features/useFeatures'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { darkColors } from '@/theme/colors'
import { ColorsContext } from '@/theme/useColors'
import { VideoPlayer } from './components/VideoPlayer'

export default function TutorialVideoScreen({
  route,
}: ScreenProps<'TutorialVideo'>): ReactNode {
  const { title, videoUrl } = route.params
  const { controller } = useFeatures()
  const isFocused = useIsFocused()

  // A headset's play button must not start speech over the video.
  useFocusEffect(
    useCallback(
      () =>
        controller.store.subscribe(({ status }) => {
          if (status === 'playing') controller.pausePlayback()
        }),
      [controller]
    )
  )

  return (
    <ColorsContext value={darkColors}>
      <Screen>
        <TopBar title={title} exit="close" />
        {isFocused && <StatusBar barStyle="light-content" />}
        {isFocused && <VideoPlayer videoUrl={videoUrl} />}
      </Screen>
    </ColorsContext>
  )
}
