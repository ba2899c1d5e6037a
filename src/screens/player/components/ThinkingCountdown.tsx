import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { useServices } from '@/features/useFeatures'
import { spacing } from '@/theme/metrics'
import { usePolledValue } from '@/utils/usePolledValue'

type ThinkingCountdownProps = { durationSec: number }

export function ThinkingCountdown({
  durationSec,
}: ThinkingCountdownProps): ReactNode {
  const { audioSession } = useServices()
  const [startClockSec] = useState(() => audioSession.getClockSec())
  const seconds = usePolledValue(() =>
    Math.max(
      1,
      durationSec - Math.floor(audioSession.getClockSec() - startClockSec)
    )
  )

  return (
    <View style={styles.countdown}>
      <Icon name="timer" size={18} color="textSupporting" />
      <AppText color="textSupporting">
        {t('quiz.yourTurn', { seconds })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  countdown: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
})
