import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppButton } from '@/components/AppButton'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import type { ImportFailure } from '@/features/import/OutlineImport'
import { useStartImport } from '@/features/import/useStartImport'
import { joinCaption } from '@/i18n/formatters'
import { spacing } from '@/theme/metrics'

type ImportFailureViewProps = { fileName: string; failure: ImportFailure }

export function ImportFailureView({
  fileName,
  failure: { code, lineNumber, lineText },
}: ImportFailureViewProps): ReactNode {
  const { pickAndImportFile } = useStartImport()
  const hasLine = lineNumber !== undefined

  return (
    <ScrollContent>
      <StatusMessage
        illustration={<IconBadge icon="file-x" tone="error" />}
        title={t('import.failure.title')}
        message={
          hasLine
            ? t('import.failure.messageWithLine', { fileName, lineNumber })
            : t('import.failure.message', { fileName })
        }
      >
        <Card style={styles.cause}>
          <AppText variant="captionStrong" color="error">
            {joinCaption([
              hasLine && t('import.failure.line', { lineNumber }),
              t(`import.errors.${code}.cause`),
            ])}
          </AppText>
          {Boolean(lineText) && <AppText variant="code">{lineText}</AppText>}
          <AppText variant="caption" color="textSupporting">
            {t(`import.errors.${code}.advice`)}
          </AppText>
        </Card>
      </StatusMessage>
      <AppButton
        label={t('import.chooseAnother')}
        onPress={pickAndImportFile}
      />
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  cause: { gap: spacing.sm },
})
