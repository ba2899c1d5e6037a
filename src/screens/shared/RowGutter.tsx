import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics'
import { typography } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { ROW_PADDING } from './RowText'

const MARKER_WIDTH = 32
const WIDE_INDENT = 16
// Deeper levels indent less and add no guide, so that level 10 is readable on a
// narrow phone.
const NARROW_INDENT = 7
const LAST_WIDE_LEVEL = 4

type RowGutterProps = {
  level: number
  /** A bullet is drawn when there is no icon. */
  icon?: IconName
  /** The level of the guide to draw in the accent color. */
  accentLevel?: number | null
}

function getGutterWidth(level: number): number {
  const wideLevelCount = Math.min(level, LAST_WIDE_LEVEL)
  const narrowLevelCount = level - wideLevelCount
  return (
    MIN_TOUCH_SIZE +
    wideLevelCount * WIDE_INDENT +
    narrowLevelCount * NARROW_INDENT
  )
}

/** A row's indentation, its guide lines and its marker. */
export function RowGutter({
  level,
  icon,
  accentLevel = null,
}: RowGutterProps): ReactNode {
  const colors = useColors()
  const { fontScale } = useWindowDimensions()
  const accentGuideLevel =
    accentLevel === null ? null : Math.min(accentLevel, LAST_WIDE_LEVEL - 1)

  return (
    <View style={[styles.gutter, { width: getGutterWidth(level) }]}>
      {Array.from(
        { length: Math.min(level, LAST_WIDE_LEVEL) },
        (_, guideLevel) => (
          <View
            key={guideLevel}
            style={[
              styles.guide,
              { left: getGutterWidth(guideLevel) - MARKER_WIDTH / 2 - 1 },
              guideLevel === accentGuideLevel
                ? { width: 2, backgroundColor: colors.primary }
                : { width: 1, backgroundColor: colors.border },
            ]}
          />
        )
      )}
      <View
        style={[
          styles.marker,
          { height: typography.row.lineHeight * fontScale },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={18} color="textSupporting" />
        ) : (
          <View
            style={[styles.bullet, { backgroundColor: colors.textMuted }]}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  gutter: { alignItems: 'flex-end', paddingTop: ROW_PADDING },
  guide: { position: 'absolute', top: 0, bottom: 0 },
  marker: {
    width: MARKER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bullet: { width: 5, height: 5, borderRadius: radii.round },
})
