import type { ManagedAccount } from '@bluewren/contract/managedAccount';
import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { gradients } from '../../theme/colors';
import { CardFace } from '../cards/CardFace';

const appearancesByStatus = {
  active: { gradient: gradients.brand, tone: 'success' },
  blocked: { gradient: gradients.slate, tone: 'danger' },
} as const;

export function PaymentCardFace({ account }: { account: ManagedAccount }): ReactElement {
  const { t } = useTranslation();
  const { gradient, tone } = appearancesByStatus[account.cardStatus];
  return (
    <CardFace
      gradient={gradient}
      title={t('managedAccount.card')}
      statusPill={<Pill tone={tone} label={t(`managedAccount.status.${account.cardStatus}`)} />}
      style={styles.face}
    >
      <View accessible>
        <AppText variant="label" color="onGradient">
          {t('managedAccount.cardBalance')}
        </AppText>
        <AppText variant="amount" color="onGradient">
          {formatMoney(account.cardBalanceCents)}
        </AppText>
      </View>
      <AppText variant="label" weight="semibold" color="onGradient">
        {t('managedAccount.cardEnding', { digits: account.cardNumberLast4 })}
      </AppText>
    </CardFace>
  );
}

const styles = StyleSheet.create({ face: { minHeight: 184 } });
