import { t } from 'i18next'
import type { ReactNode } from 'react'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { AppDialog } from '@/components/AppDialog'
import { AppText } from '@/components/AppText'
import type { Outline } from '@/features/outlines/Outline'
import { useFeatures } from '@/features/useFeatures'
import { joinCaption } from '@/i18n/formatters'
import { RenameDialog } from './RenameDialog'

export type OutlineMenuView = 'actions' | 'rename' | 'delete'

type OutlineMenuProps = {
  outline: Outline
  view: OutlineMenuView | null
  extraActions?: SheetAction[]
  onViewChange: (view: OutlineMenuView | null) => void
}

/** An outline's action sheet, with its rename and delete dialogs. */
export function OutlineMenu({
  outline,
  view,
  extraActions = [],
  onViewChange,
}: OutlineMenuProps): ReactNode {
  const { library, notices } = useFeatures()
  const handleDismiss = (): void => onViewChange(null)

  function handleRename(title: string): void {
    library
      .updateOutline(outline.id, { title, hasCustomTitle: true })
      .catch(notices.showSaveFailure)
  }

  function handleDelete(): void {
    handleDismiss()
    library.deleteOutline(outline.id).catch(notices.showSaveFailure)
  }

  switch (view) {
    case null:
      return null
    case 'actions':
      return (
        <ActionSheet
          title={outline.title}
          subtitle={joinCaption([
            outline.fileName,
            t('units.rows', { count: outline.rowCount }),
          ])}
          actions={[
            ...extraActions,
            {
              label: t('rename.action'),
              icon: 'pencil',
              onPress: () => onViewChange('rename'),
            },
            {
              label: t('common.delete'),
              icon: 'trash-2',
              isDestructive: true,
              onPress: () => onViewChange('delete'),
            },
          ]}
          onDismiss={handleDismiss}
        />
      )
    case 'rename':
      return (
        <RenameDialog
          title={outline.title}
          onRename={handleRename}
          onDismiss={handleDismiss}
        />
      )
    case 'delete':
      return (
        <AppDialog
          title={t('deletion.title', { title: outline.title })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={handleDelete}
          onDismiss={handleDismiss}
        >
          <AppText color="textSupporting">
            {t(`deletion.message.${outline.source}`)}
          </AppText>
        </AppDialog>
      )
  }
}
