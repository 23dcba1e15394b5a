import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface CenteredHeadingProps {
  title: string;
  subtitle: string;
}

/** Announces `title`, because these pages appear without a navigation event. */
export function CenteredHeading({ title, subtitle }: CenteredHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="mutedText" align="center">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4 } });
