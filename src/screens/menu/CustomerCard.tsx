import { formatCrn } from '@bluewren/contract/crn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { homeRecord } from '../../services/records/homeRecord';

export function CustomerCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { crn } = useAccount();
  const name = useRecord(homeRecord).data?.customer.name;
  return (
    <NavigationRow
      icon="user"
      title={name ?? t('features.my-details')}
      subtitle={t('menu.crn', { crn: formatCrn(crn) })}
      onPress={onPress}
    />
  );
}
