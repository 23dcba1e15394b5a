import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguage } from '../../../hooks/useLanguage';
import { PIN_LENGTH } from '../../../services/session/pinRules';
import { usePalette } from '../../../theme/theme';

interface PinDotsProps {
  filledCount: number;
  hasError: boolean;
}

export function PinDots({ filledCount, hasError }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const flexDirection = useLanguage().direction === 'rtl' ? 'row-reverse' : 'row';
  const label = t('pin.progress', { filledCount, length: PIN_LENGTH });
  const filledStyle = { backgroundColor: palette.brand, borderColor: palette.brand };
  const emptyStyle = { borderColor: hasError ? palette.danger : palette.fieldOutline };
  useAnnouncement(filledCount > 0 ? label : undefined);
  return (
    <View accessible role="img" aria-label={label} style={[styles.row, { flexDirection }]}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount ? filledStyle : emptyStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', marginTop: 24, gap: 16 },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
});
