import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import type { TextVariant } from '@/theme/typography'

export const ROW_PADDING = 10
// A longer section row is a paragraph, which is hard to read in bold.
const MAX_HEADING_LENGTH = 80

type RowTextProps = { row: Row; isMuted?: boolean }

function getTextVariant(row: Row): TextVariant {
  if (!isSection(row) || row.text.length > MAX_HEADING_LENGTH) return 'row'
  return row.level === 0 ? 'rowTopSection' : 'rowSection'
}

export function RowText({ row, isMuted = false }: RowTextProps): ReactNode {
  return (
    <AppText
      variant={getTextVariant(row)}
      color={isMuted ? 'textMuted' : 'text'}
      style={styles.text}
    >
      {row.text}
    </AppText>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: ROW_PADDING },
})
