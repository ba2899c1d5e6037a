import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { Dialog } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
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
  const insets = useSafeAreaInsets()
  const [maxHeight, setMaxHeight] = useState<number>()

  // On iOS Dialog would resolve a percentage against its own content's height.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setMaxHeight(layout.height - insets.top - insets.bottom - spacing.xl)
  }

  return (
    <Overlay>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* Dialog is positioned absolutely, so it ignores a parent's padding. */}
        <View onLayout={handleLayout} style={styles.fill}>
          <Dialog
            visible
            dismissable={!hasUnsavedInput}
            onDismiss={onDismiss}
            style={[styles.dialog, { maxHeight }]}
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
