import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette } from '../theme/colors';
import { CONTROL_RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: 'brand' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const enabledColor = variant === 'filled' ? 'onBrand' : tone;
  const color: keyof Palette = isDisabled ? 'mutedText' : enabledColor;
  const variantStyles = {
    filled: { backgroundColor: isDisabled ? palette.divider : palette[tone] },
    outlined: { borderWidth: 1, borderColor: isDisabled ? palette.divider : palette.fieldOutline },
    text: null,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
