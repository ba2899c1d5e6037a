import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import { spacing } from '@/theme/metrics'
import type { TextVariant } from '@/theme/typography'

export const ROW_PADDING = 10

type RowTextProps = { row: Row; isMuted?: boolean }

function getTextVariant(row: Row): TextVariant {
  if (!isSection(row)) return 'row'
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
  text: { flex: 1, paddingRight: spacing.md, paddingVertical: ROW_PADDING },
})
