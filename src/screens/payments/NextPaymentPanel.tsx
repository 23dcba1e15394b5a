import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientPanel } from '../../components/GradientPanel';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { gradients } from '../../theme/colors';

interface NextPaymentPanelProps extends PropsWithChildren {
  badge?: string;
  caption: string;
  actionLabel: string;
  onPress(): void;
}

/** The layout of Home's next-payment card, around its amount or headline. */
export function NextPaymentPanel({
  badge,
  caption,
  actionLabel,
  onPress,
  children,
}: NextPaymentPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <GradientPanel gradient={gradients.brand} style={styles.panel}>
        <View style={styles.row}>
          <AppText weight="semibold" color="onGradient" style={styles.text}>
            {t('nextPayment.title')}
          </AppText>
          {badge !== undefined && <Pill label={badge} />}
        </View>
        {children}
        <View style={styles.row}>
          <AppText color="onGradient" style={styles.text}>
            {caption}
          </AppText>
          <View style={styles.action}>
            <AppText variant="label" weight="semibold" color="onGradient" style={styles.text}>
              {actionLabel}
            </AppText>
            <Icon name="chevron-right" size={18} color="onGradient" />
          </View>
        </View>
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  action: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
