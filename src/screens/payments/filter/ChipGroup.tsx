import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';

interface ChipGroupProps<Value> {
  title: string;
  role: 'radio' | 'checkbox';
  values: readonly Value[];
  checkedValues: Value[];
  getLabel(value: Value): string;
  onPress(value: Value): void;
}

/** Renders nothing when there is no choice to make. */
export function ChipGroup<Value extends string>({
  title,
  role,
  values,
  checkedValues,
  getLabel,
  onPress,
}: ChipGroupProps<Value>): ReactElement | null {
  if (values.length <= 1 && checkedValues.length === 0) {
    return null;
  }
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={title}>
      <AppText variant="label" weight="semibold">
        {title}
      </AppText>
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            role={role}
            label={getLabel(value)}
            isChecked={checkedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
