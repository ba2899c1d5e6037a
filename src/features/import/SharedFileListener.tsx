import { useEffect } from 'react'
import { useServices } from '@/features/useFeatures'
import { useStartImport } from './useStartImport'

/** Opens the import preview for each file that another app shares. */
export function SharedFileListener(): null {
  const { fileTransfer } = useServices()
  const { importFile } = useStartImport()

  useEffect(
    () => fileTransfer.subscribeToSharedFiles(importFile),
    [fileTransfer, importFile]
  )
  return null
}
