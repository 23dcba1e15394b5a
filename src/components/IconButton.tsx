import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'header' | 'tinted' | 'plain';
  isDisabled?: boolean;
}

const iconColors = { header: 'text', tinted: 'brand', plain: 'mutedText' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { backgrounds } = useAppTheme();
  const variantStyles = { header: backgrounds.page, tinted: backgrounds.brandTint, plain: null };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, variantStyles[variant]]}>
        <Icon name={icon} color={iconColors[variant]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  circle: { flex: 1, borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
