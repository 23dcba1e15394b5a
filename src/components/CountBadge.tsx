import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** A count on the top corner of its parent. The parent's accessible name must include the count. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const backgroundColor = usePalette().danger;
  if (count === 0) {
    return null;
  }
  const text = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  return (
    <View aria-hidden style={[styles.badge, { width: 10 + 8 * text.length, backgroundColor }]}>
      <AppText variant="barLabel" weight="bold" color="onBrand" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    start: '65%',
    height: 18,
    borderRadius: 9,
    justifyContent: 'center',
  },
});
