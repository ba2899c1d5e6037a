import { t } from 'i18next'
import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { Dialog } from 'react-native-paper'
import { radii, spacing } from '@/theme/metrics'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import { Overlay } from './Overlay'

type AppDialogProps = {
  title: string
  confirmLabel: string
  isDestructive?: boolean
  /** Keeps a tap outside the dialog from discarding typed text. */
  hasUnsavedInput?: boolean
  children: ReactNode
  onConfirm: () => void
  onDismiss: () => void
}

export function AppDialog({
  title,
  confirmLabel,
  isDestructive = false,
  hasUnsavedInput = false,
  children,
  onConfirm,
  onDismiss,
}: AppDialogProps): ReactNode {
  return (
    <Overlay>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* Dialog is positioned absolutely, so it ignores a parent's padding. */}
        <View style={styles.fill}>
          <Dialog
            visible
            dismissable={!hasUnsavedInput}
            onDismiss={onDismiss}
            style={styles.dialog}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <AppText accessibilityRole="header" variant="title">
                {title}
              </AppText>
              {children}
            </ScrollView>
            <View style={styles.actions}>
              <AppButton
                variant="text"
                label={t('common.cancel')}
                onPress={onDismiss}
              />
              <AppButton
                variant={isDestructive ? 'destructive' : 'text'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '94%',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
})
