import { type ReactNode, useState } from 'react'
import { Divider } from '@/components/Divider'
import { ScrollContent } from '@/components/ScrollContent'
import { findReplaceableOutline } from '@/features/import/findReplaceableOutline'
import type { ParsedOutline } from '@/features/import/parseOutlineFile'
import { chooseCoverColorIndex } from '@/features/outlines/chooseCoverColorIndex'
import type { OutlineRevision } from '@/features/outlines/createDocument'
import { useFeatures } from '@/features/useFeatures'
import { ImportActions } from './ImportActions'
import { ImportSummaryCard } from './ImportSummaryCard'
import { PreviewRows } from './PreviewRows'

type ImportPreviewProps = { fileName: string; parsedOutline: ParsedOutline }

export function ImportPreview({
  fileName,
  parsedOutline,
}: ImportPreviewProps): ReactNode {
  const { library } = useFeatures()
  // A snapshot, so that a saved file is not offered to replace itself.
  const [outlines] = useState(() => library.getOutlines())
  const [customTitle, setCustomTitle] = useState<string | null>(null)
  const replaceableOutline = findReplaceableOutline(outlines, fileName)
  const revision: OutlineRevision = {
    ...parsedOutline,
    fileName,
    title: customTitle ?? parsedOutline.title,
    hasCustomTitle: customTitle !== null,
  }

  return (
    <>
      <ScrollContent>
        <ImportSummaryCard
          revision={revision}
          coverColorIndex={
            replaceableOutline?.coverColorIndex ??
            chooseCoverColorIndex(outlines)
          }
          onRename={setCustomTitle}
        />
        <PreviewRows parsedRows={parsedOutline.rows} />
      </ScrollContent>
      <Divider />
      <ImportActions
        revision={revision}
        replaceableOutline={replaceableOutline}
      />
    </>
  )
}
