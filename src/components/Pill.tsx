import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
}

export const Pill: ComponentType<PillProps> = memo(function Pill({
  label,
  tone = 'brand',
}: PillProps): ReactElement {
  const background = useAppTheme().backgrounds[`${tone}Tint`];
  return (
    <View style={[styles.pill, background]}>
      <AppText variant="caption" weight="semibold" color={tone} align="center">
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: 14, paddingHorizontal: 10, paddingVertical: 3 },
});
