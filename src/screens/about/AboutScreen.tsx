import { t } from 'i18next'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CardGroup } from '@/components/CardGroup'
import { Logo } from '@/components/Logo'
import { NavigationRow } from '@/components/NavigationRow'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { APP_VERSION } from '@/utils/appVersion'

export default function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactNode {
  return (
    <Screen>
      <TopBar title={t('about.title')} />
      <ScrollContent>
        <View>
          <StatusMessage
            illustration={<Logo size={80} />}
            title={t('common.appName')}
            message={t('about.description')}
          >
            <AppText variant="captionStrong" color="textSupporting" isCentered>
              {t('about.version', { version: APP_VERSION })}
            </AppText>
          </StatusMessage>
        </View>
        <CardGroup>
          <NavigationRow
            icon="scale"
            label={t('articles.terms.title')}
            onPress={() =>
              navigation.navigate('Article', { articleId: 'terms' })
            }
          />
          <NavigationRow
            icon="shield-check"
            label={t('articles.privacy.title')}
            onPress={() =>
              navigation.navigate('Article', { articleId: 'privacy' })
            }
          />
          <NavigationRow
            icon="scroll-text"
            label={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </CardGroup>
      </ScrollContent>
    </Screen>
  )
}
