import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/colors';

interface ReceiptHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function ReceiptHeading({ icon, tone, title, message }: ReceiptHeadingProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.heading}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={tone} size={84} />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="mutedText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 22, paddingBottom: 6, gap: 4 },
  icon: { alignItems: 'center', marginBottom: 12 },
});
