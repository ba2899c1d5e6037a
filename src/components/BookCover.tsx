import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { getCoverColor } from '@/theme/colors'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { getMonogram } from '@/utils/getMonogram'
import { AppText } from './AppText'
import { Icon } from './Icon'

type BookCoverProps = { title: string; colorIndex: number; isLocked?: boolean }

export function BookCover({
  title,
  colorIndex,
  isLocked = false,
}: BookCoverProps): ReactNode {
  const colors = useColors()
  const trim = (
    <View style={[styles.trim, { backgroundColor: colors.coverTrim }]} />
  )

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { backgroundColor: getCoverColor(colorIndex) },
        isLocked && styles.locked,
      ]}
    >
      <View style={[styles.spine, { backgroundColor: colors.coverSpine }]} />
      <View style={styles.face}>
        {trim}
        {isLocked ? (
          <Icon name="lock" color="onCover" />
        ) : (
          <AppText
            variant="rowTopSection"
            color="onCover"
            allowFontScaling={false}
          >
            {getMonogram(title)}
          </AppText>
        )}
        {trim}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    width: 48,
    height: 62,
    borderRadius: 4,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
    overflow: 'hidden',
  },
  locked: { opacity: 0.6 },
  spine: { width: 5 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 9,
  },
  trim: { width: 27, height: 1.5 },
})
