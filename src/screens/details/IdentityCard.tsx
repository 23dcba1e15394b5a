import { formatCrn } from '@bluewren/contract/crn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { RowContent } from '../../components/RowContent';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { homeRecord } from '../../services/records/homeRecord';

export function IdentityCard(): ReactElement | null {
  const { t } = useTranslation();
  const { crn } = useAccount();
  const name = useRecord(homeRecord).data?.customer.name;
  if (name === undefined) {
    return null;
  }
  return (
    <ListCard>
      <RowContent icon="user" title={name} subtitle={t('menu.crn', { crn: formatCrn(crn) })} />
    </ListCard>
  );
}
