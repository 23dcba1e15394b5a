import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconCircle: ComponentType<IconCircleProps> = memo(function IconCircle({
  icon,
  tone = 'brand',
  size = 40,
}: IconCircleProps): ReactElement {
  const background = useAppTheme().backgrounds[`${tone}Tint`];
  return (
    <View style={[styles.circle, background, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
