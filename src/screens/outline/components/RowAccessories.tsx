import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Pill } from '@/components/Pill'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'

const MIN_WIDTH_FOR_LOOP_LABEL = 360

type RowAccessoriesProps = {
  row: Row
  isPlayable: boolean
  isLooping: boolean
  onOpenMenu: () => void
}

function LoopIndicator(): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_WIDTH_FOR_LOOP_LABEL ? (
    <Icon name="repeat" size={18} color="primary" />
  ) : (
    <Pill icon="repeat" label={t('outline.looping')} />
  )
}

export function RowAccessories({
  row,
  isPlayable,
  isLooping,
  onOpenMenu,
}: RowAccessoriesProps): ReactNode {
  return (
    <View style={styles.accessories}>
      {isLooping && <LoopIndicator />}
      <View
        style={[styles.strikeSlot, isSection(row) && styles.sectionStrikeSlot]}
      >
        {!isPlayable && (
          <Icon name="strikethrough" size={18} color="textMuted" />
        )}
      </View>
      {isSection(row) && (
        <IconButton
          icon="ellipsis"
          size={18}
          color="textSupporting"
          label={t('common.optionsFor', { name: row.text })}
          onPress={onOpenMenu}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  accessories: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
  },
  // Always present, so that excluding a row does not wrap its text again.
  strikeSlot: { width: 28, paddingLeft: 2 },
  sectionStrikeSlot: { marginRight: -spacing.sm },
})
