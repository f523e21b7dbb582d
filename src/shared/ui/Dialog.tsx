import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmAction?: ButtonAction & { isDestructive?: boolean; isBusy?: boolean };
  dismissLabel?: string;
  onDismiss: () => void;
}

/**
 * Visible while mounted. iOS cannot present a modal while it dismisses another, so a flow of
 * several steps changes the props of one Dialog. The backdrop ignores taps, which keeps typed text.
 */
export function Dialog({
  title,
  message,
  children,
  confirmAction,
  dismissLabel = 'Cancel',
  onDismiss,
}: DialogProps): ReactElement {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);

  /** Keeps the field and the buttons visible when the keyboard leaves too little room. */
  function scrollToButtons(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function dismissUnlessBusy(): void {
    if (!confirmAction?.isBusy) onDismiss();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={dismissUnlessBusy}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          ref={scrollViewRef}
          onLayout={scrollToButtons}
          onContentSizeChange={scrollToButtons}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Card onAccessibilityEscape={dismissUnlessBusy} style={styles.card}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              <Button
                label={dismissLabel}
                variant="secondary"
                isDisabled={confirmAction?.isBusy}
                onPress={onDismiss}
                style={styles.fill}
              />
              {confirmAction && (
                <Button
                  label={confirmAction.label}
                  variant={confirmAction.isDestructive ? 'destructive' : 'primary'}
                  isBusy={confirmAction.isBusy}
                  onPress={confirmAction.onPress}
                  style={styles.fill}
                />
              )}
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
  card: { padding: SPACING.lg + SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
});
