import type { ConcessionCard } from '@bluewren/contract/concessionCards';
import type { RecordList } from '@bluewren/contract/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/states/EmptyState';
import { IncompleteListNotice } from '../../components/states/IncompleteListNotice';
import { WalletCard } from './WalletCard';

interface ConcessionWalletProps {
  cardList: RecordList<ConcessionCard>;
}

/** The cards by descending expiry date, which puts current cards above expired ones. */
export function ConcessionWallet({ cardList }: ConcessionWalletProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, skippedCount } = cardList;
  if (items.length === 0 && skippedCount === 0) {
    return (
      <EmptyState
        icon="credit-card"
        title={t('cards.empty.title')}
        message={t('cards.empty.message')}
      />
    );
  }
  const cards = [...items].sort((first, second) => second.expiry.localeCompare(first.expiry));
  return (
    <>
      <IncompleteListNotice skippedCount={skippedCount} />
      {cards.map((card) => (
        <WalletCard
          key={card.id}
          card={card}
          onPress={() => navigation.navigate('ConcessionCard', { cardId: card.id })}
        />
      ))}
      {cards.length > 0 && (
        <AppText variant="label" color="mutedText" align="center">
          {t('cards.tapHint')}
        </AppText>
      )}
    </>
  );
}
