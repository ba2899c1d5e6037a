import { zodResolver } from '@hookform/resolvers/zod'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppDialog } from '@/components/AppDialog'
import { Banner } from '@/components/Banner'
import { FormTextField } from '@/components/FormTextField'
import { PillButton } from '@/components/PillButton'
import { createUniquePairSchema } from '@/features/abbreviations/abbreviationSchema'
import type { Abbreviation } from '@/features/abbreviations/applyAbbreviationEdits'
import type { AbbreviationPair } from '@/features/abbreviations/createAbbreviationExpander'
import { useFeatures } from '@/features/useFeatures'
import { spacing } from '@/theme/metrics'
import { ExampleRow } from './ExampleRow'

/** A new pair has no `id`. */
export type AbbreviationDraft = AbbreviationPair & {
  id?: string
  exampleText?: string
}

type AbbreviationDialogProps = {
  draft: AbbreviationDraft
  onHear: (text: string) => void
  onDismiss: () => void
}

export function AbbreviationDialog({
  draft,
  onHear,
  onDismiss,
}: AbbreviationDialogProps): ReactNode {
  const { abbreviations: table, notices } = useFeatures()
  const { abbreviations } = useStore(table.store)
  const existing = abbreviations.find(({ id }) => id === draft.id)
  const others = abbreviations.filter(({ id }) => id !== draft.id)
  const { control, formState, getValues, handleSubmit, setError, trigger } =
    useForm({
      defaultValues: { short: draft.short, spoken: draft.spoken },
      resolver: zodResolver(createUniquePairSchema(others)),
    })

  const showSaveFailure = (): void => setError('root', { type: 'saveFailure' })
  const submitForm = handleSubmit((pair) =>
    table.savePair(pair, draft.id).then(onDismiss, showSaveFailure)
  )

  async function handleHear(): Promise<void> {
    if (await trigger('spoken')) onHear(getValues('spoken'))
  }

  async function deletePair(abbreviation: Abbreviation): Promise<void> {
    await table.deletePair(abbreviation)
    onDismiss()
    notices.showNotice(
      t('abbreviations.deleted', { short: abbreviation.short }),
      {
        label: t('common.undo'),
        onPress: () =>
          table
            .savePair(abbreviation, abbreviation.id)
            .catch(notices.showSaveFailure),
      }
    )
  }

  return (
    <AppDialog
      title={t(draft.id ? 'abbreviations.edit' : 'abbreviations.add')}
      confirmLabel={t('common.save')}
      hasUnsavedInput={formState.isDirty}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      {draft.exampleText !== undefined && (
        <ExampleRow text={draft.exampleText} short={draft.short} />
      )}
      <FormTextField
        control={control}
        name="short"
        label={t('abbreviations.shortField')}
        autoFocus={draft.short === ''}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="spoken"
        label={t('abbreviations.spokenField')}
        autoFocus={draft.short !== '' && draft.spoken === ''}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.tools}>
        <PillButton
          icon="volume-2"
          label={t('abbreviations.hear')}
          onPress={handleHear}
        />
        {existing && (
          <PillButton
            icon="trash-2"
            color="error"
            fill="errorContainer"
            label={t('common.delete')}
            onPress={() => deletePair(existing).catch(showSaveFailure)}
          />
        )}
      </View>
      {formState.errors.root && (
        <Banner tone="error" message={t('common.saveFailure')} />
      )}
    </AppDialog>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
