import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTextLayout } from '../hooks/useTextLayout';
import type { Tone } from '../theme/colors';
import { CONTROL_RADIUS } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  /** A `danger` notice is announced by screen readers. */
  tone?: Tone;
  icon?: IconName;
}

const iconsByTone: Record<Tone, IconName> = {
  brand: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Notice({
  message,
  title,
  tone = 'brand',
  icon = iconsByTone[tone],
  children,
}: NoticeProps): ReactElement {
  const background = useAppTheme().backgrounds[`${tone}Tint`];
  const { isStacked } = useTextLayout();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, !isStacked && styles.row, background]}
    >
      <Icon name={icon} color={tone} />
      <View style={isStacked ? styles.stackedText : styles.text}>
        {title !== undefined && (
          <AppText variant="label" weight="semibold" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="label" weight="medium" color={tone}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 12,
    alignItems: 'flex-start',
    gap: 10,
  },
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
