import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { PAGE_GUTTER, SECTION_GAP } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useModalPresence } from './OverlayHost';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

const MIN_TOP_GAP = 32;

/** A modal bottom sheet, open for as long as it is rendered. Its children have no navigation context. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  useModalPresence();
  useAnnouncement(title);
  useHardwareBack(true, onClose);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {/* The library's container, handle and background are each exposed as an unnamed slider by default. */}
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            enablePanDownToClose
            enableOverDrag={false}
            topInset={insets.top + MIN_TOP_GAP}
            onClose={onClose}
            style={[styles.sheet, { backgroundColor: palette.card }]}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + PAGE_GUTTER }]}>
                <View style={[styles.handle, { backgroundColor: palette.divider }]} />
                <View style={styles.titleRow}>
                  <AppText variant="heading" role="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="x" label={t('common.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopStartRadius: 24, borderTopEndRadius: 24, overflow: 'hidden' },
  content: { paddingHorizontal: PAGE_GUTTER, paddingTop: 10, gap: SECTION_GAP },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, marginBottom: -10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
