import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/page/Page';
import { RecordPlaceholder } from '../../components/states/RecordPlaceholder';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useRecord } from '../../hooks/useRecord';
import type { TabScreenProps } from '../../navigation/types';
import { concessionCardsRecord } from '../../services/cards/concessionCardsRecord';
import { managedAccountRecord } from '../../services/managedAccount/managedAccountRecord';
import { PaymentCardSection } from '../managedAccount/PaymentCardSection';
import { ConcessionWallet } from './ConcessionWallet';

const SECTIONS = ['concession', 'paymentCard'] as const;

export function CardsScreen({ navigation, route }: TabScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'concession';
  const cards = useRecord(concessionCardsRecord);
  const incomeManagement = useRecord(managedAccountRecord);
  const record = section === 'concession' ? cards : incomeManagement;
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
