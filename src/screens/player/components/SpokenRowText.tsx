import { type ReactNode, useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { HighlightedText } from '@/components/HighlightedText'
import { spacing } from '@/theme/metrics'
import { usePlayerTextVariant } from '../usePlayerTextVariant'
import { useSpokenWordRange } from '../useSpokenWordRange'

type SpokenRowTextProps = { text: string }

export function SpokenRowText({ text }: SpokenRowTextProps): ReactNode {
  const wordRange = useSpokenWordRange()
  const variant = usePlayerTextVariant(text)
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef<ScrollView>(null)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const [isFollowing, setIsFollowing] = useState(true)

  useEffect(() => {
    if (!wordRange || !isFollowing || contentHeight <= viewportHeight) return
    // Lines are about equally long, so the offset gives the word's height.
    const wordY = (contentHeight * wordRange.start) / text.length
    const y = Math.min(
      wordY - viewportHeight / 2,
      contentHeight - viewportHeight
    )
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, y),
      animated: !isMotionReduced,
    })
  }, [
    contentHeight,
    isFollowing,
    isMotionReduced,
    text,
    viewportHeight,
    wordRange,
  ])

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      onContentSizeChange={(_, height) => setContentHeight(height)}
      onScrollBeginDrag={() => setIsFollowing(false)}
      contentContainerStyle={styles.content}
    >
      <HighlightedText variant={variant} text={text} range={wordRange} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
})
