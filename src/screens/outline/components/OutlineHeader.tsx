import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SheetAction } from '@/components/ActionSheet'
import { AppText } from '@/components/AppText'
import { Divider } from '@/components/Divider'
import { TopBar } from '@/components/TopBar'
import { formatTimeLeft } from '@/features/outlines/formatTimeLeft'
import type { OutlineDocument } from '@/features/outlines/OutlineDocument'
import type { Row } from '@/features/outlines/Row'
import { isSection } from '@/features/outlines/rowTree'
import { useSetCollapsed } from '@/features/outlines/useSetCollapsed'
import { useSettings } from '@/features/settings/useSettings'
import { useFeatures } from '@/features/useFeatures'
import { joinCaption } from '@/i18n/formatters'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { OutlineMenu, type OutlineMenuView } from '@/screens/shared/OutlineMenu'
import { spacing } from '@/theme/metrics'

type OutlineHeaderProps = { document: OutlineDocument }

function selectSections(rows: Row[]): Row[] {
  return rows.filter(isSection)
}

export function OutlineHeader({ document }: OutlineHeaderProps): ReactNode {
  const { outline, rows } = document
  const navigation = useRootNavigation()
  const { listening } = useFeatures()
  const settings = useSettings()
  const setCollapsed = useSetCollapsed(outline.id)
  const [menuView, setMenuView] = useState<OutlineMenuView | null>(null)
  const excludedRowCount = outline.rowCount - outline.playableRowCount

  const rowActions: SheetAction[] = [
    {
      label: t('outline.collapseAll'),
      icon: 'chevrons-down-up',
      onPress: () => setCollapsed(selectSections, true),
    },
    {
      label: t('outline.expandAll'),
      icon: 'chevrons-up-down',
      onPress: () => setCollapsed(selectSections, false),
    },
    {
      label: t('outline.includeAll'),
      icon: 'list-checks',
      isDisabled: excludedRowCount === 0,
      onPress: () => listening.includeAllRows(document),
    },
  ]

  return (
    <>
      <TopBar
        title={outline.title}
        actions={[
          {
            label: t('search.thisOutline'),
            icon: 'search',
            onPress: () =>
              navigation.navigate('Search', { outlineId: outline.id }),
          },
          {
            label: t('outline.options'),
            icon: 'ellipsis',
            onPress: () => setMenuView('actions'),
          },
        ]}
      />
      {/* This overlaps the buttons, and Android ignores pointerEvents on a Text. */}
      <View style={styles.totals}>
        <AppText variant="caption" color="textSupporting" isCentered>
          {joinCaption([
            t('units.rows', { count: rows.length }),
            excludedRowCount > 0 &&
              t('outline.excludedCount', { count: excludedRowCount }),
            outline.remainingRowCount > 0 && formatTimeLeft(outline, settings),
          ])}
        </AppText>
      </View>
      <Divider />
      <OutlineMenu
        outline={outline}
        view={menuView}
        extraActions={rowActions}
        onViewChange={setMenuView}
      />
    </>
  )
}

const styles = StyleSheet.create({
  totals: {
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
})
