import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ResultHeadingProps {
  title: string;
  category?: string;
}

export function ResultHeading({ title, category }: ResultHeadingProps): ReactElement {
  useAnnouncement(category ? `${title}, ${category}` : title);
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {category !== undefined && <Pill label={category} tone="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
});
