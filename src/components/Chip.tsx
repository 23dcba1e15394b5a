import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  /** The state of a `radio` or `checkbox` chip. */
  isChecked?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = 'button',
  isChecked,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { backgrounds } = useAppTheme();
  const color = isChecked ? 'onBrand' : 'brand';
  const leadingIcon = isChecked ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isChecked ? backgrounds.brand : backgrounds.brandTint]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <AppText variant="label" weight="semibold" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 6 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
