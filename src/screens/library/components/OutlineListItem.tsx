import { t } from 'i18next'
import { memo, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { BookCover } from '@/components/BookCover'
import { buildAccessibilityActions } from '@/components/buildAccessibilityActions'
import { IconButton } from '@/components/IconButton'
import { SwipeAction } from '@/components/SwipeAction'
import { Touchable } from '@/components/Touchable'
import type { Outline } from '@/features/outlines/Outline'
import { useServices } from '@/features/useFeatures'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { OutlineMenu, type OutlineMenuView } from '@/screens/shared/OutlineMenu'
import { spacing } from '@/theme/metrics'
import { OutlineSummary } from './OutlineSummary'

type OutlineListItemProps = { outline: Outline; isLocked: boolean }

export const OutlineListItem = memo(function OutlineListItem({
  outline,
  isLocked,
}: OutlineListItemProps): ReactNode {
  const navigation = useRootNavigation()
  const { haptics } = useServices()
  const [menuView, setMenuView] = useState<OutlineMenuView | null>(null)
  const handleRename = (): void => setMenuView('rename')
  const handleDelete = (): void => setMenuView('delete')

  return (
    <>
      <SwipeAction
        testID={`swipe-outline-${outline.title}`}
        direction="left"
        icon="trash-2"
        label={t('common.delete')}
        fill="error"
        onThreshold={haptics.playTick}
        onTrigger={handleDelete}
      >
        <View style={styles.item}>
          <Touchable
            {...buildAccessibilityActions([
              { label: t('rename.action'), onPress: handleRename },
              { label: t('common.delete'), onPress: handleDelete },
            ])}
            onPress={() =>
              navigation.navigate('Outline', { outlineId: outline.id })
            }
            onLongPress={handleRename}
            style={styles.content}
          >
            <BookCover
              title={outline.title}
              colorIndex={outline.coverColorIndex}
              isLocked={isLocked}
            />
            <OutlineSummary outline={outline} isLocked={isLocked} />
          </Touchable>
          <IconButton
            icon="ellipsis"
            size={20}
            color="textSupporting"
            label={t('common.optionsFor', { name: outline.title })}
            onPress={() => setMenuView('actions')}
          />
        </View>
      </SwipeAction>
      <OutlineMenu
        outline={outline}
        view={menuView}
        onViewChange={setMenuView}
      />
    </>
  )
})

const styles = StyleSheet.create({
  item: { flexDirection: 'row', paddingRight: 6 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
})
