import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/page/Page';
import { RecordPlaceholder } from '../../components/states/RecordPlaceholder';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import type { TabScreenProps } from '../../navigation/types';
import { concessionCardsRecord } from '../../services/cards/concessionCardsRecord';
import { managedAccountRecord } from '../../services/managedAccount/managedAccountRecord';
import { prefetchRecord } from '../../services/records/recordQueries';
import { PaymentCardSection } from '../managedAccount/PaymentCardSection';
import { ConcessionWallet } from './ConcessionWallet';

const SECTIONS = ['concession', 'paymentCard'] as const;

export function CardsScreen({ navigation, route }: TabScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const section = route.params?.section ?? 'concession';
  const cards = useRecord(concessionCardsRecord);
  const incomeManagement = useRecord(managedAccountRecord);
  const record = section === 'concession' ? cards : incomeManagement;
  // A tab stays mounted, and the card balance changes with each purchase.
  useFocusEffect(useCallback(() => void prefetchRecord(account, managedAccountRecord), [account]));
  return (
    <Page record={record} title={t('tabs.Cards')}>
      <UnderlineTabs
        tabs={SECTIONS.map((value) => ({ value, label: t(`cards.sections.${value}`) }))}
        selectedValue={section}
        onSelect={(value) => navigation.setParams({ section: value })}
      />
      {!record.data && <RecordPlaceholder record={record} cardCount={2} />}
      {section === 'concession' && cards.data && <ConcessionWallet cardList={cards.data} />}
      {section === 'paymentCard' && incomeManagement.data && (
        <PaymentCardSection account={incomeManagement.data.account} />
      )}
    </Page>
  );
}
