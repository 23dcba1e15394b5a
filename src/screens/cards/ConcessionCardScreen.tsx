import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/page/Page';
import { EmptyState } from '../../components/states/EmptyState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { useTextLayout } from '../../hooks/useTextLayout';
import type { ScreenProps } from '../../navigation/types';
import { concessionCardsRecord } from '../../services/cards/concessionCardsRecord';
import type { TextVariant } from '../../theme/typography';
import { ConcessionCardFace } from './ConcessionCardFace';
import { formatCardNumber } from './formatCardNumber';

interface CardFieldProps {
  label: string;
  value: string;
  variant: TextVariant;
}

function CardField({ label, value, variant }: CardFieldProps): ReactElement {
  const { isStacked } = useTextLayout();
  return (
    <View accessible>
      <AppText variant="label" color="onGradient">
        {label}
      </AppText>
      <AppText variant={isStacked ? 'heading' : variant} color="onGradient">
        {value}
      </AppText>
    </View>
  );
}

/** One card in large type, to show at a counter. */
export function ConcessionCardScreen({ route }: ScreenProps<'ConcessionCard'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useDateFormatter();
  const record = useRecord(concessionCardsRecord);
  const card = record.data?.items.find(({ id }) => id === route.params.cardId);
  if (!card || !record.saved) {
    return (
      <Page record={record}>
        <EmptyState
          icon="credit-card"
          title={t('cards.removed.title')}
          message={t('cards.removed.message')}
        />
      </Page>
    );
  }
  const [cardholder = '', ...dependants] = card.holders;
  return (
    <Page record={record}>
      <ConcessionCardFace isFullScreen card={card}>
        <CardField
          variant="display"
          label={t('cards.number')}
          value={formatCardNumber(card.cardNumber)}
        />
        <CardField variant="title" label={t('cards.cardholder')} value={cardholder} />
        {dependants.length > 0 && (
          <CardField
            variant="heading"
            label={t('cards.dependants')}
            value={dependants.join('\n')}
          />
        )}
        <CardField variant="title" label={t('cards.expiry')} value={formatDate(card.expiry)} />
      </ConcessionCardFace>
      <AppText variant="label" color="mutedText" align="center">
        {t('cards.checkedAt', { dateTime: formatTimestamp(record.saved.asAt) })}
      </AppText>
    </Page>
  );
}
