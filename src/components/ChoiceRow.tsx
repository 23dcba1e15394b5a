import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactElement {
  const palette = usePalette();
  const isRadio = role === 'radio';
  const indicatorStyle = {
    borderRadius: isRadio ? 12 : 6,
    borderColor: isChecked ? palette.brand : palette.fieldOutline,
    backgroundColor: isChecked && !isRadio ? palette.brand : undefined,
  };
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      <View style={[styles.indicator, indicatorStyle]}>
        {isChecked && isRadio && <View style={[styles.dot, { backgroundColor: palette.brand }]} />}
        {isChecked && !isRadio && <Icon name="check" size={16} color="onBrand" />}
      </View>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  indicator: {
    width: 24,
    height: 24,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  text: { flex: 1 },
});
