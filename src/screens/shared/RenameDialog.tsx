import { zodResolver } from '@hookform/resolvers/zod'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { AppDialog } from '@/components/AppDialog'
import { FormTextField } from '@/components/FormTextField'
import { titleSchema } from '@/features/outlines/titleSchema'

const formSchema = z.object({ title: titleSchema })

type RenameDialogProps = {
  title: string
  onRename: (title: string) => void
  onDismiss: () => void
}

export function RenameDialog({
  title,
  onRename,
  onDismiss,
}: RenameDialogProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title },
    resolver: zodResolver(formSchema),
  })
  const submitForm = handleSubmit((values) => {
    if (values.title !== title) onRename(values.title)
    onDismiss()
  })

  return (
    <AppDialog
      title={t('rename.title')}
      confirmLabel={t('rename.action')}
      hasUnsavedInput={formState.isDirty}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('rename.field')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </AppDialog>
  )
}
