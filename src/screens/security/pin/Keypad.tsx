import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLanguage } from '../../../hooks/useLanguage';
import { FingerprintIcon } from './FingerprintIcon';
import { KeypadKey } from './KeypadKey';

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  /** Adds a fingerprint key to the bottom row. */
  onBiometricPress?(): void;
}

const DIGIT_ROWS = ['123', '456', '789'];
const COMPACT_WINDOW_HEIGHT = 740;
const regularMetrics = { keySize: 72, rowGap: 16 };
const compactMetrics = { keySize: 56, rowGap: 8 };

export function Keypad({ onDigit, onDelete, onBiometricPress }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { keySize, rowGap } =
    useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? compactMetrics : regularMetrics;
  // A keypad reads 1, 2, 3 from the left in right-to-left languages too.
  const rowStyle = useLanguage().direction === 'rtl' ? styles.reversedRow : styles.row;

  const renderDigitKey = (digit: string): ReactElement => (
    <KeypadKey
      key={digit}
      variant="digit"
      label={digit}
      size={keySize}
      onPress={() => onDigit(digit)}
    >
      <AppText variant="keypad" align="center">
        {digit}
      </AppText>
    </KeypadKey>
  );

  return (
    <View style={[styles.keypad, { rowGap }]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {onBiometricPress ? (
          <KeypadKey
            variant="action"
            label={t('biometrics.unlockButton')}
            size={keySize}
            onPress={onBiometricPress}
          >
            <FingerprintIcon size={32} />
          </KeypadKey>
        ) : (
          <View style={{ width: keySize }} />
        )}
        {renderDigitKey('0')}
        <KeypadKey variant="action" label={t('pin.deleteDigit')} size={keySize} onPress={onDelete}>
          <Icon name="delete" size={26} color="brand" />
        </KeypadKey>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: 28 },
  reversedRow: { flexDirection: 'row-reverse', gap: 28 },
});
