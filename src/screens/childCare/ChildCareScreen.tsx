import type {
  ChildCareClaim,
  ChildCareOverview,
  ChildCareRecord,
} from '@bluewren/contract/childCare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecord } from '../../hooks/useRecord';
import { HistoryHeading } from '../receipts/HistoryHeading';
import { childCareRecord } from './childCareRecord';
import { ClaimCard } from './ClaimCard';
import { ProviderCard } from './ProviderCard';

type Row = { id: string } & (
  | { type: 'provider'; care: ChildCareRecord }
  | { type: 'heading' }
  | { type: 'claim'; claim: ChildCareClaim }
);

function listRows({ items, claims }: ChildCareOverview): Row[] {
  const providerRows = items.map((care): Row => ({ type: 'provider', id: care.id, care }));
  const claimRows = claims.map((claim): Row => ({ type: 'claim', id: claim.id, claim }));
  return claimRows.length === 0
    ? providerRows
    : [...providerRows, { type: 'heading', id: 'claims' }, ...claimRows];
}

export function ChildCareScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(childCareRecord);

  function renderRow(row: Row): ReactElement {
    switch (row.type) {
      case 'provider':
        return <ProviderCard care={row.care} />;
      case 'heading':
        return <HistoryHeading title={t('childCare.earlierClaims')} />;
      case 'claim':
        return <ClaimCard claim={row.claim} />;
    }
  }

  return (
    <ListPage
      title={t('features.child-care')}
      subtitle={t('childCare.subtitle')}
      record={record}
      items={record.data ? listRows(record.data) : []}
      skippedCount={record.data?.skippedCount}
      initialRowCount={4}
      getItemKey={({ type, id }) => `${type}/${id}`}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          icon="smile"
          title={t('childCare.empty.title')}
          message={t('childCare.empty.message')}
        />
      }
    />
  );
}
