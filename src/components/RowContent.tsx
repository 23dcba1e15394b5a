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

/** Icon, title, subtitle and trailing element of a row. With large text, the icon yields its space. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  trailing,
}: RowContentProps): ReactElement {
  const { isStacked } = useTextLayout();
  return (
    <View style={styles.row}>
      {icon && !isStacked && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
