import type { ConcessionCard } from '@bluewren/contract/concessionCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTextLayout } from '../../hooks/useTextLayout';
import { ConcessionCardFace } from './ConcessionCardFace';
import { formatCardNumber } from './formatCardNumber';

interface WalletCardProps {
  card: ConcessionCard;
  onPress(): void;
}

export function WalletCard({ card, onPress }: WalletCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { isStacked } = useTextLayout();
  const [cardholder, ...dependants] = card.holders;
  const expiryAlignment = isStacked ? 'start' : 'end';
  return (
    <Touchable onPress={() => onPress()}>
      <ConcessionCardFace card={card}>
        <AppText
          variant={isStacked ? 'heading' : 'title'}
          weight="semibold"
          color="onGradient"
          style={!isStacked && styles.spacedNumber}
        >
          {formatCardNumber(card.cardNumber)}
        </AppText>
        <View style={[styles.footer, !isStacked && styles.footerRow]}>
          <View style={styles.holders}>
            <AppText variant="label" weight="semibold" color="onGradient">
              {cardholder}
            </AppText>
            {dependants.length > 0 && (
              <AppText variant="label" color="onGradient">
                {dependants.join(', ')}
              </AppText>
            )}
          </View>
          <View>
            <AppText variant="label" color="onGradient" align={expiryAlignment}>
              {t('cards.expiry')}
            </AppText>
            <AppText variant="label" weight="bold" color="onGradient" align={expiryAlignment}>
              {formatDate(card.expiry, 'medium')}
            </AppText>
          </View>
        </View>
      </ConcessionCardFace>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacedNumber: { letterSpacing: 1.5 },
  footer: { gap: 12 },
  footerRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  holders: { flexShrink: 1 },
});
