import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { RecordPage } from '../../components/page/RecordPage';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { detailsRecord } from '../../services/details/detailsRecord';
import { IdentityCard } from './IdentityCard';
import { SectionCard } from './SectionCard';
import {
  listAccommodationRows,
  listAddressRows,
  listBankAccountRows,
  listContactRows,
} from './sectionRows';

export function DetailsScreen({ navigation }: ScreenProps<'Details'>): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(detailsRecord);
  return (
    <RecordPage record={record} title={t('features.my-details')} subtitle={t('details.subtitle')}>
      {({ address, accommodation, contact, bankAccount }) => (
        <>
          <IdentityCard />
          <SectionCard
            section="address"
            rows={address && listAddressRows(address, t)}
            onEdit={() => navigation.navigate('EditAddress')}
          />
          <SectionCard
            section="accommodation"
            rows={accommodation && listAccommodationRows(accommodation, t)}
            onEdit={() => navigation.navigate('EditAccommodation')}
          />
          <SectionCard
            section="contact"
            rows={listContactRows(contact, t)}
            onEdit={() => navigation.navigate('EditContact')}
          />
          <SectionCard
            section="bank"
            rows={bankAccount && listBankAccountRows(bankAccount, t)}
            onEdit={() => navigation.navigate('EditBankAccount')}
          />
          <NavigationRow
            icon="edit-3"
            title={t('details.otherChange.title')}
            subtitle={t('details.otherChange.message')}
            onPress={() => navigation.navigate('ChangeReport')}
          />
        </>
      )}
    </RecordPage>
  );
}
