import { toLocalCalendarDate, type Timestamp } from '@bluewren/contract/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RecordState } from '../../hooks/useRecord';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useToday } from '../../hooks/useToday';
import { PAGE_GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Says why the page may be out of date, and how old `record` is. */
export function ConnectionBanner({
  record,
}: {
  record?: RecordState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const { isStacked } = useTextLayout();
  const backgroundColor = usePalette().warningTint;
  const isOnline = useIsOnline();
  const today = useToday();
  const saved = record?.saved;

  function describeTime(timestamp: Timestamp): string {
    const time = formatTimestamp(timestamp, 'time');
    return toLocalCalendarDate(new Date(timestamp)) === today
      ? t('banner.atTime', { time })
      : t('banner.onDate', { time, date: formatTimestamp(timestamp, 'dayMonth') });
  }

  function getMessage(): string | null {
    if (!isOnline) {
      return saved
        ? t('banner.offlineSaved', { when: describeTime(saved.savedAt) })
        : t('banner.offline');
    }
    if (saved && record.error) {
      return t('banner.refreshFailed', { when: describeTime(saved.savedAt) });
    }
    return saved?.isStale
      ? t('banner.agencyUnavailable', { when: describeTime(saved.asAt) })
      : null;
  }

  const message = getMessage();
  if (message === null) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={isOnline ? 'clock' : 'wifi-off'} size={18} color="warning" />
      <AppText
        variant={isStacked ? 'caption' : 'label'}
        weight="semibold"
        color="warning"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
