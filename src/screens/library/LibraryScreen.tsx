import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppButton } from '@/components/AppButton'
import { FloatingCard } from '@/components/FloatingCard'
import { useStartImport } from '@/features/import/useStartImport'
import { useFeatures } from '@/features/useFeatures'
import { MiniPlayer } from '@/screens/shared/MiniPlayer'
import { Screen } from '@/screens/shared/Screen'
import { spacing } from '@/theme/metrics'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { EmptyLibrary } from './components/EmptyLibrary'
import { LibraryList } from './components/LibraryList'
import { LibraryTopBar } from './components/LibraryTopBar'

export default function LibraryScreen(): ReactNode {
  const { library } = useFeatures()
  const { pickAndImportFile } = useStartImport()
  const hasOutlines = useDeferredStore(
    library.store,
    (state) => state.outlines.length > 0
  )

  const footer = (
    <>
      <MiniPlayer />
      <FloatingCard style={styles.importCard}>
        <AppButton
          icon="plus"
          label={t('import.title')}
          onPress={pickAndImportFile}
        />
      </FloatingCard>
    </>
  )

  return (
    <Screen footer={hasOutlines && footer}>
      <LibraryTopBar canSearch={hasOutlines} />
      {hasOutlines ? <LibraryList /> : <EmptyLibrary />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  importCard: { padding: spacing.sm },
})
