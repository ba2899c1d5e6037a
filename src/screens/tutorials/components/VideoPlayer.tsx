import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Video from 'react-native-video'
import { AppButton } from '@/components/AppButton'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { Spinner } from '@/components/Spinner'
import { StatusMessage } from '@/components/StatusMessage'

type VideoPlayerProps = { videoUrl: string }

export function VideoPlayer({ videoUrl }: VideoPlayerProps): ReactNode {
  const [isBuffering, setIsBuffering] = useState(true)
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) {
    return (
      <ScrollContent>
        <StatusMessage
          illustration={<IconBadge icon="video-off" tone="warning" />}
          title={t('tutorials.videoFailure.title')}
          message={t('tutorials.videoFailure.message')}
        />
        <AppButton
          label={t('common.tryAgain')}
          onPress={() => setHasFailed(false)}
        />
      </ScrollContent>
    )
  }

  return (
    <View style={styles.frame}>
      <Video
        testID="tutorial-video"
        source={{ uri: videoUrl }}
        controls
        resizeMode="contain"
        onLoadStart={() => setIsBuffering(true)}
        onLoad={() => setIsBuffering(false)}
        onBuffer={(event) => setIsBuffering(event.isBuffering)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {isBuffering && <Spinner />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
