import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextLayout } from '../hooks/useTextLayout';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a status pill. */
  value: ReactNode;
  labelAccessory?: ReactNode;
  /** Emphasises the row as the sum of those above it. */
  isTotal?: boolean;
}

const MAX_INLINE_VALUE_LENGTH = 60;

/** A label and its value, which a screen reader reads as one item. */
export const DetailRow: ComponentType<DetailRowProps> = memo(function DetailRow({
  label,
  value,
  labelAccessory,
  isTotal = false,
}: DetailRowProps): ReactElement {
  const hasLongValue = typeof value === 'string' && value.length > MAX_INLINE_VALUE_LENGTH;
  const isStacked = useTextLayout().isStacked || hasLongValue;
  const variant = isTotal ? 'body' : 'label';
  return (
    <View accessible style={isStacked ? styles.stack : styles.row}>
      <View style={styles.label}>
        <AppText
          variant={variant}
          weight={isTotal ? 'semibold' : 'regular'}
          color={isTotal ? 'text' : 'mutedText'}
          style={styles.text}
        >
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {typeof value === 'string' ? (
        <AppText
          variant={variant}
          weight="semibold"
          align={isStacked ? 'start' : 'end'}
          style={styles.text}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 16 },
  stack: { alignItems: 'flex-start' },
  label: {
    flexShrink: 1,
    minWidth: '30%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
