import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextLayout } from '../hooks/useTextLayout';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

/** Icon, title, subtitle and trailing element of a row. Large text gets the full width, below the others. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  trailing,
}: RowContentProps): ReactElement {
  const { isStacked } = useTextLayout();
  const iconCircle = icon && <IconCircle icon={icon} tone={tone} />;
  const text = (
    <View style={!isStacked && styles.fill}>
      <AppText weight="semibold">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="label" color="mutedText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
  if (isStacked) {
    return (
      <View style={[styles.content, styles.stack]}>
        <View style={styles.row}>
          {iconCircle}
          <View style={styles.fill} />
          {trailing}
        </View>
        {text}
      </View>
    );
  }
  return (
    <View style={[styles.content, styles.row]}>
      {iconCircle}
      {text}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 40 },
  stack: { justifyContent: 'center', gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
