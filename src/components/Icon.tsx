import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import type { Palette } from '../theme/colors';
import { usePalette } from '../theme/theme';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

const DIRECTIONAL_ICON_PATTERN = /left|right|^log-|^send$/;

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon: ComponentType<IconProps> = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const palette = usePalette();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={isMirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
