import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppButton } from '@/components/AppButton'
import { AppText } from '@/components/AppText'
import { ScrollContent } from '@/components/ScrollContent'
import { TopBar } from '@/components/TopBar'
import { useFeatures } from '@/features/useFeatures'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { spacing } from '@/theme/metrics'

export default function ArticleScreen({
  route,
}: ScreenProps<'Article'>): ReactNode {
  const { notices, services } = useFeatures()
  const { articleId } = route.params
  const sections = t(`articles.${articleId}.sections`, { returnObjects: true })

  return (
    <Screen>
      <TopBar title={t(`articles.${articleId}.title`)} />
      <ScrollContent>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText accessibilityRole="header" variant="rowTopSection">
              {heading}
            </AppText>
            <AppText color="textSupporting" style={styles.body}>
              {body}
            </AppText>
          </View>
        ))}
        {articleId === 'lockScreenHelp' && (
          <AppButton
            variant="tinted"
            label={t('articles.lockScreenHelp.openSettings')}
            onPress={() =>
              services.device.openAppSettings().catch(notices.showOpenFailure)
            }
          />
        )}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, padding: spacing.xs },
  body: { lineHeight: 22 },
})
