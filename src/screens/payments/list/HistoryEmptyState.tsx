import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  EMPTY_FILTER,
  selectPayments,
  type HistoryFilter,
  type HistoryQuery,
} from '../../../services/payments/historyFilter';
import type { PaymentHistory } from '../../../services/payments/PaymentHistory';
import { PaymentHelpButton } from '../PaymentHelpButton';

interface HistoryEmptyStateProps {
  history: PaymentHistory;
  query: HistoryQuery;
  onChangeFilter(filter: HistoryFilter): void;
}

const sectionIcons = {
  upcoming: 'calendar',
  past: 'dollar-sign',
  transactions: 'credit-card',
} as const;

/** Says why no row is listed, and offers the smallest change of filter that lists some. */
export function HistoryEmptyState({
  history,
  query,
  onChangeFilter,
}: HistoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const widerFilters: { cause: 'dates' | 'filters'; filter: HistoryFilter }[] = [
    { cause: 'dates', filter: { ...query.filter, preset: 'all', selectedPeriod: undefined } },
    { cause: 'filters', filter: EMPTY_FILTER },
  ];
  const suggestion = widerFilters.find(
    ({ filter }) => selectPayments(history, { ...query, filter }).length > 0,
  );
  const cause = suggestion?.cause ?? query.section;
  return (
    <EmptyState
      icon={suggestion ? 'search' : sectionIcons[query.section]}
      title={t(`payments.empty.${cause}.title`)}
      message={t(`payments.empty.${cause}.message`)}
    >
      {suggestion && (
        <Button
          variant="outlined"
          label={t(`payments.empty.${suggestion.cause}.action`)}
          onPress={() => onChangeFilter(suggestion.filter)}
        />
      )}
      <PaymentHelpButton />
    </EmptyState>
  );
}
