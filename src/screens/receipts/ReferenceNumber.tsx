import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastProvider';
import { useDevice } from '../../hooks/useServices';
import { usePalette } from '../../theme/theme';

export function ReferenceNumber({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useDevice();
  const showToast = useToast();
  const borderBottomColor = usePalette().divider;

  function copyReference(): void {
    system.copyText(reference);
    showToast(t('receipts.referenceCopied'));
  }

  return (
    <View style={[styles.row, { borderBottomColor }]}>
      <View accessible style={styles.text}>
        <AppText variant="label" color="mutedText">
          {t('receipts.reference')}
        </AppText>
        <AppText variant="title">{reference}</AppText>
      </View>
      <IconButton
        icon="copy"
        variant="tinted"
        label={t('receipts.copyReference')}
        onPress={copyReference}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: 12, borderBottomWidth: 1 },
  text: { flex: 1 },
});
