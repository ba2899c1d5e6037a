import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { FilledIcon } from '@/components/FilledIcon'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import type { Tutorial } from '@/features/tutorials/tutorialCache'
import { useFeatures } from '@/features/useFeatures'
import { formatClockTime } from '@/i18n/formatters'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { getCoverColor } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { logError } from '@/utils/logError'

export const THUMBNAIL_SIZE = { width: 112, height: 72 }

type TutorialListItemProps = { tutorial: Tutorial; colorIndex: number }

export function TutorialListItem({
  tutorial: { title, durationSec, videoUrl },
  colorIndex,
}: TutorialListItemProps): ReactNode {
  const colors = useColors()
  const navigation = useRootNavigation()
  const { controller, services } = useFeatures()

  async function handlePress(): Promise<void> {
    controller.pausePlayback()
    // On iOS a mounting video player takes over the shared audio session.
    await services.audioSession.suspendSession().catch(logError)
    navigation.navigate('TutorialVideo', { title, videoUrl })
  }

  return (
    <Touchable onPress={handlePress} style={styles.item}>
      <View
        style={[
          styles.thumbnail,
          { backgroundColor: getCoverColor(colorIndex) },
        ]}
      >
        <View
          style={[styles.playBadge, { backgroundColor: colors.coverOverlay }]}
        >
          <FilledIcon name="play" size={20} color="onCover" />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <View style={styles.duration}>
          <Icon name="clock" size={14} color="textSupporting" />
          <AppText variant="caption" color="textSupporting">
            {formatClockTime(durationSec)}
          </AppText>
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  playBadge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { flex: 1 },
  duration: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
