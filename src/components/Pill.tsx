import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

export function Pill({ label, tone = 'brand' }: { label: string; tone?: Tone }): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppText variant="caption" weight="semibold" color={tone} align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: 14, paddingHorizontal: 10, paddingVertical: 3 },
});
