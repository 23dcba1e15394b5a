import type { ReceiptStatus } from '@bluewren/contract/submissions';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { RowContent } from '../../components/RowContent';
import { usePalette } from '../../theme/theme';
import { StatusPill } from './StatusPill';

interface SubmissionCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
  reference: string | null;
  status: ReceiptStatus;
  /** The agency's explanation of `status`. */
  reason?: string | null;
  onPress?(): void;
}

/** One earlier submission in a list, with its reference and status. */
export function SubmissionCard({
  reference,
  status,
  reason,
  onPress,
  children,
  ...contentProps
}: SubmissionCardProps): ReactElement {
  const borderTopColor = usePalette().divider;
  return (
    <ListCard onPress={onPress} style={styles.card}>
      <RowContent {...contentProps} trailing={onPress && <Icon name="chevron-right" />} />
      {children}
      <View style={[styles.footer, { borderTopColor }]}>
        <StatusPill status={status} />
        {reference !== null && (
          <AppText variant="label" weight="semibold" style={styles.reference}>
            {reference}
          </AppText>
        )}
      </View>
      {reason ? (
        <AppText variant="label" color="mutedText">
          {reason}
        </AppText>
      ) : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingTop: 10,
    borderTopWidth: 1,
  },
  reference: { flexShrink: 1 },
});
