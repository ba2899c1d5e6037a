import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SectionLabel } from '@/components/SectionLabel'
import type { ParsedRow } from '@/features/import/parseOutlineFile'
import { createRowFields } from '@/features/outlines/createDocument'
import { buildRowTree, isSection } from '@/features/outlines/rowTree'
import { RowGutter } from '@/screens/shared/RowGutter'
import { RowText } from '@/screens/shared/RowText'
import { spacing } from '@/theme/metrics'

const PREVIEW_ROW_COUNT = 10

type PreviewRowsProps = { parsedRows: ParsedRow[] }

export function PreviewRows({ parsedRows }: PreviewRowsProps): ReactNode {
  // One further row shows whether the last previewed row is a section.
  const leadingRows = parsedRows.slice(0, PREVIEW_ROW_COUNT + 1)
  const rows = buildRowTree(leadingRows.map(createRowFields)).slice(
    0,
    PREVIEW_ROW_COUNT
  )

  return (
    <View>
      <SectionLabel text={t('import.firstRows', { count: rows.length })} />
      {rows.map((row) => (
        <View key={row.index} style={styles.row}>
          <RowGutter
            level={row.level}
            icon={isSection(row) ? 'chevron-down' : undefined}
          />
          <RowText row={row} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.lg },
})
