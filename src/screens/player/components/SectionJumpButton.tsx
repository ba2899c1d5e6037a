import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import {
  findNextSection,
  findPreviousSection,
} from '@/features/playback/playbackOrder'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'

const DIRECTIONS = {
  previous: { icon: 'chevrons-left', findSection: findPreviousSection },
  next: { icon: 'chevrons-right', findSection: findNextSection },
} as const

type SectionJumpButtonProps = {
  playback: LoadedPlayback
  direction: keyof typeof DIRECTIONS
}

export function SectionJumpButton({
  playback: { document, position },
  direction,
}: SectionJumpButtonProps): ReactNode {
  const { listening } = useFeatures()
  const { icon, findSection } = DIRECTIONS[direction]
  const section = findSection(document, position.row)

  return (
    <Touchable
      accessibilityLabel={t(`player.${direction}Section`)}
      disabled={section === null}
      onPress={() => section && listening.jumpToRow(document, section)}
      style={styles.button}
    >
      <Icon name={icon} size={22} color="textSupporting" />
      <AppText
        variant="footnote"
        color="textSupporting"
        maxFontSizeMultiplier={1.3}
      >
        {t('player.section')}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})
