import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred explanation. `children` are the buttons for what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={tone} size={76} />
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="mutedText" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 28, paddingHorizontal: 8, gap: 6 },
  icon: { alignItems: 'center', marginBottom: 10 },
  actions: { marginTop: 14, gap: 10 },
});
