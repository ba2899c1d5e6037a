import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppButton } from '@/components/AppButton'
import { PaddedStack } from '@/components/PaddedStack'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import { SAMPLE_FILE } from '@/features/import/sampleFile'
import { useStartImport } from '@/features/import/useStartImport'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { useIsCompactHeight } from '@/theme/useIsCompactHeight'
import { LibraryHeading } from './LibraryHeading'
import { OutlineIllustration } from './OutlineIllustration'

export function EmptyLibrary(): ReactNode {
  const navigation = useRootNavigation()
  const isCompact = useIsCompactHeight()
  const { importFile, pickAndImportFile } = useStartImport()

  return (
    <>
      <ScrollContent>
        <LibraryHeading />
        <StatusMessage
          illustration={<OutlineIllustration size={isCompact ? 88 : 168} />}
          title={t('library.empty.title')}
          message={t('library.empty.message')}
        />
      </ScrollContent>
      <PaddedStack>
        <AppButton
          icon="plus"
          label={t('import.title')}
          onPress={pickAndImportFile}
        />
        <AppButton
          variant="tinted"
          icon="circle-play"
          label={t('tutorials.title')}
          onPress={() => navigation.navigate('Tutorials')}
        />
        <AppButton
          variant="text"
          label={t('library.empty.sample')}
          onPress={() => importFile(SAMPLE_FILE)}
        />
      </PaddedStack>
    </>
  )
}
