import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppText } from '@/components/AppText'
import { CardGroup } from '@/components/CardGroup'
import { NavigationRow } from '@/components/NavigationRow'
import { ScrollContent } from '@/components/ScrollContent'
import { TopBar } from '@/components/TopBar'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { APP_VERSION } from '@/utils/appVersion'
import { BackupSection } from './components/BackupSection'
import { ListeningSection } from './components/ListeningSection'
import { SpeechSection } from './components/SpeechSection'
import { SubscriptionSection } from './components/SubscriptionSection'

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <ScrollContent>
        <ListeningSection />
        <SpeechSection />
        <SubscriptionSection />
        <BackupSection />
        <CardGroup title={t('settings.help')}>
          <NavigationRow
            icon="smartphone"
            label={t('articles.lockScreenHelp.title')}
            onPress={() =>
              navigation.navigate('Article', { articleId: 'lockScreenHelp' })
            }
          />
          <NavigationRow
            icon="info"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </CardGroup>
        <AppText variant="caption" color="textSupporting" isCentered>
          {t('settings.footer', { version: APP_VERSION })}
        </AppText>
      </ScrollContent>
    </Screen>
  )
}
