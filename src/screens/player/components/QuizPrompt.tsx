import { t } from 'i18next'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { HighlightedText } from '@/components/HighlightedText'
import { PillButton } from '@/components/PillButton'
import type { QuizQuestion } from '@/features/playback/quiz/findQuizQuestion'
import type { LoadedPlayback } from '@/features/playback/useLoadedPlayback'
import { useFeatures } from '@/features/useFeatures'
import { radii, spacing } from '@/theme/metrics'
import { fontFamilies } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { usePlayerTextVariant } from '../usePlayerTextVariant'
import { useSpokenWordRange } from '../useSpokenWordRange'
import { ThinkingCountdown } from './ThinkingCountdown'

type QuizPromptProps = { playback: LoadedPlayback; question: QuizQuestion }

export function QuizPrompt({ playback, question }: QuizPromptProps): ReactNode {
  const { controller } = useFeatures()
  const wordRange = useSpokenWordRange()
  const promptText = playback.position.row.text.slice(0, question.promptEnd)
  const variant = usePlayerTextVariant(promptText)
  const placeholderFill = { backgroundColor: useColors().surface }
  const step = playback.status === 'playing' ? playback.step : null

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <HighlightedText
        variant={variant}
        text={promptText}
        range={wordRange}
        style={styles.prompt}
      />
      {question.itemCount !== null && (
        <AppText color="textSupporting">
          {t('quiz.itemCount', { count: question.itemCount })}
        </AppText>
      )}
      <View style={[styles.placeholder, placeholderFill]} />
      <View
        style={[styles.placeholder, styles.lastPlaceholder, placeholderFill]}
      />
      <View style={styles.actions}>
        {step?.type === 'pause' && (
          <ThinkingCountdown durationSec={step.durationSec} />
        )}
        <PillButton
          label={t('quiz.reveal')}
          onPress={() => controller.skipPause()}
        />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  prompt: { fontFamily: fontFamilies.serifSemiBold },
  placeholder: { height: 24, borderRadius: radii.small },
  lastPlaceholder: { width: '62%' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
})
