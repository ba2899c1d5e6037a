import { t } from 'i18next'
import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BookCover } from '@/components/BookCover'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { summarizeRows } from '@/features/import/summarizeRows'
import type { OutlineRevision } from '@/features/outlines/createDocument'
import { estimateListeningSec } from '@/features/outlines/listeningTime'
import { useSettings } from '@/features/settings/useSettings'
import { formatDuration, joinCaption } from '@/i18n/formatters'
import { RenameDialog } from '@/screens/shared/RenameDialog'
import { spacing } from '@/theme/metrics'

type ImportSummaryCardProps = {
  revision: OutlineRevision
  coverColorIndex: number
  onRename: (title: string) => void
}

export function ImportSummaryCard({
  revision: { title, fileName, rows },
  coverColorIndex,
  onRename,
}: ImportSummaryCardProps): ReactNode {
  const settings = useSettings()
  const [isRenaming, setIsRenaming] = useState(false)
  const summary = useMemo(() => summarizeRows(rows), [rows])

  return (
    <Card style={styles.card}>
      <BookCover title={title} colorIndex={coverColorIndex} />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSupporting">
          {joinCaption([
            t('units.rows', { count: summary.rowCount }),
            t('units.sections', { count: summary.sectionCount }),
            formatDuration(estimateListeningSec(summary, settings)),
          ])}
        </AppText>
        <AppText variant="caption" color="textSupporting" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
      <IconButton
        icon="pencil"
        size={18}
        color="textSupporting"
        label={t('rename.title')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <RenameDialog
          title={title}
          onRename={onRename}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, paddingLeft: 14 },
})
