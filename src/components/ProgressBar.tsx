import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { usePalette } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'brand' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
