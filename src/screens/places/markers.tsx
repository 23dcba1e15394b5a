import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../theme/theme';

export function NumberPin({ pinNumber }: { pinNumber: number }): ReactElement {
  const { brand, card } = usePalette();
  return (
    <View style={[styles.pin, { backgroundColor: brand, borderColor: card }]}>
      <AppText variant="barLabel" weight="bold" color="onBrand">
        {pinNumber}
      </AppText>
    </View>
  );
}

/** The phone's approximate position. */
export function PositionDot(): ReactElement {
  const { brand, card } = usePalette();
  return (
    <View collapsable={false} style={styles.position}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: brand }]} />
      <View style={[styles.dot, { backgroundColor: brand, borderColor: card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  position: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: 20, opacity: 0.22 },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 3 },
});
