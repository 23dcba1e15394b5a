import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';

/** The heading above a feature's earlier submissions. */
export function HistoryHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 8 } });
