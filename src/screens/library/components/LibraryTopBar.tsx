import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Logo } from '@/components/Logo'
import { useFeatures } from '@/features/useFeatures'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { spacing } from '@/theme/metrics'

type LibraryTopBarProps = { canSearch: boolean }

export function LibraryTopBar({ canSearch }: LibraryTopBarProps): ReactNode {
  const navigation = useRootNavigation()
  const { dropbox } = useFeatures()
  const isLinkExpired = useStore(
    dropbox.state.store,
    ({ link }) => link?.status === 'expired'
  )

  return (
    <View style={styles.bar}>
      <Logo size={28} />
      <AppText variant="title" allowFontScaling={false} style={styles.wordmark}>
        {t('common.appName')}
      </AppText>
      {canSearch && (
        <IconButton
          icon="search"
          label={t('search.allOutlines')}
          onPress={() => navigation.navigate('Search', {})}
        />
      )}
      <IconButton
        icon={isLinkExpired ? 'cloud-alert' : 'cloud'}
        color={isLinkExpired ? 'warning' : 'text'}
        label={t('dropbox.title')}
        onPress={() => navigation.navigate('Dropbox')}
      />
      <IconButton
        icon="circle-play"
        label={t('tutorials.title')}
        onPress={() => navigation.navigate('Tutorials')}
      />
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingVertical: spacing.xs,
  },
  wordmark: { flex: 1, marginLeft: spacing.sm },
})
