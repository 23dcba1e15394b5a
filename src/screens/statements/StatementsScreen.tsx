import { formatFinancialYear } from '@bluewren/contract/financialYears';
import { STATEMENT_KINDS, type StatementRequest } from '@bluewren/contract/statements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ScreenProps } from '../../navigation/types';
import { SubmissionCard } from '../receipts/SubmissionCard';
import { iconsByKind } from './describeStatement';
import { useStatementRequests } from './useStatementRequests';

export function StatementsScreen({ navigation }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const record = useStatementRequests();
  const requests = record.data?.items ?? [];

  function formatTitle({ kind, financialYear }: StatementRequest): string {
    const title = t(`statements.kinds.${kind}.title`);
    return financialYear
      ? t('statements.titleWithYear', { title, year: formatFinancialYear(financialYear) })
      : title;
  }

  function renderRequest(request: StatementRequest): ReactElement {
    const { letter } = request;
    const date = formatTimestamp(request.requestedAt, 'medium');
    return (
      <SubmissionCard
        icon={iconsByKind[request.kind]}
        title={formatTitle(request)}
        subtitle={t('statements.requestedOn', { date })}
        reference={request.reference}
        status={request.status}
        onPress={letter ? () => navigation.navigate('Letter', { letter }) : undefined}
      />
    );
  }

  return (
    <ListPage
      title={t('features.statements')}
      subtitle={t('statements.subtitle')}
      record={record}
      skippedCount={record.data?.skippedCount}
      toolbar={
        <>
          <Card title={t('statements.request')}>
            {STATEMENT_KINDS.map((kind) => (
              <NavigationRow
                key={kind}
                variant="plain"
                icon={iconsByKind[kind]}
                title={t(`statements.kinds.${kind}.title`)}
                subtitle={t(`statements.kinds.${kind}.description`)}
                onPress={() => navigation.navigate('StatementRequest', { kind })}
              />
            ))}
          </Card>
          {requests.length > 0 && (
            <AppText variant="label" weight="semibold" color="mutedText" role="heading">
              {t('statements.yourRequests')}
            </AppText>
          )}
        </>
      }
      items={requests}
      initialRowCount={3}
      getItemKey={(request) => request.id}
      renderItem={renderRequest}
      emptyState={
        <EmptyState
          icon="clock"
          tone="neutral"
          title={t('statements.empty.title')}
          message={t('statements.empty.message')}
        />
      }
    />
  );
}
