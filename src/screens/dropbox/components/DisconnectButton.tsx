import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { AppText } from '@/components/AppText'
import { useFeatures } from '@/features/useFeatures'

export function DisconnectButton(): ReactNode {
  const { dropbox } = useFeatures()
  const { operation } = useStore(dropbox.activityStore)

  return (
    <View style={styles.container}>
      <AppButton
        variant="destructive"
        label={t('dropbox.disconnect')}
        isDisabled={operation !== null}
        onPress={() => dropbox.disconnectAccount()}
      />
      <AppText variant="caption" color="textSupporting" isCentered>
        {t('dropbox.disconnectHint')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto' },
})
