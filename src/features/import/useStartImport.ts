import { t } from 'i18next'
import { useMemo } from 'react'
import { useFeatures } from '@/features/useFeatures'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import type { IncomingFile } from '@/services/FileTransfer'

type StartImport = {
  importFile: (file: IncomingFile) => void
  pickAndImportFile: () => void
}

export function useStartImport(): StartImport {
  const { notices, outlineImport, services } = useFeatures()
  const navigation = useRootNavigation()

  return useMemo(() => {
    function importFile(file: IncomingFile): void {
      void outlineImport.loadFile(file)
      navigation.navigate('Import', undefined, { pop: true })
    }

    function pickAndImportFile(): void {
      services.fileTransfer.pickFile().then(
        (file) => file && importFile(file),
        () => notices.showNotice(t('import.pickerFailure'))
      )
    }

    return { importFile, pickAndImportFile }
  }, [navigation, notices, outlineImport, services])
}
