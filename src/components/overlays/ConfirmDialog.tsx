import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { CARD_RADIUS, PAGE_GUTTER } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useModalPresence } from './OverlayHost';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'brand' | 'danger';
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A modal question, open for as long as it is rendered. Its children have no navigation context. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, onCancel } = props;
  const { t } = useTranslation();
  const { colors, palette } = useAppTheme();
  useModalPresence();
  useAnnouncement(title);
  useHardwareBack(true, onCancel);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <SafeAreaView style={styles.safeArea}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onCancel}
            style={[styles.dialog, { backgroundColor: palette.card }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {message !== undefined && <AppText color="mutedText">{message}</AppText>}
              {props.children}
              <View style={styles.actions}>
                <Button
                  label={props.confirmLabel}
                  tone={props.tone}
                  isBusy={props.isBusy}
                  isDisabled={props.isConfirmDisabled}
                  onPress={props.onConfirm}
                />
                <Button
                  variant="text"
                  label={props.cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                />
              </View>
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  safeArea: { flex: 1, padding: PAGE_GUTTER, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  content: { padding: 20, paddingBottom: 10, gap: 12 },
  actions: { marginTop: 6, gap: 4 },
});
