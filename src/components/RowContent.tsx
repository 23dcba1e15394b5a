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
  const text = (
    <View>
      <AppText weight="semibold">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="label" color="mutedText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        {icon && <IconCircle icon={icon} tone={tone} />}
        <View style={styles.fill}>{!isStacked && text}</View>
        {trailing}
      </View>
      {isStacked && text}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 40, justifyContent: 'center', gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
