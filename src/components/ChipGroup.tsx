import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PAGE_GUTTER } from '../theme/metrics';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice, as one row of chips that scrolls across the full width of the page. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical margin offsets the padding that enlarges each chip's touch target.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_GUTTER, marginVertical: -6 },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: PAGE_GUTTER },
});
