import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Sits in the row instead of on the parent's top corner. */
  isInline?: boolean;
}

/** The parent's accessible name must include the count. */
export function CountBadge({ count, isInline = false }: CountBadgeProps): ReactElement | null {
  const backgroundColor = usePalette().danger;
  if (count === 0) {
    return null;
  }
  const text = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        !isInline && styles.corner,
        { width: 10 + 8 * text.length, backgroundColor },
      ]}
    >
      <AppText variant="barLabel" weight="bold" color="onBrand" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { height: 18, borderRadius: 9, justifyContent: 'center' },
  corner: { position: 'absolute', top: -5, start: '65%' },
});
