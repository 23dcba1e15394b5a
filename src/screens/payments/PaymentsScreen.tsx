import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListPage } from '../../components/page/ListPage';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/types';
import type { ChartBar } from '../../services/payments/chartBars';
import {
  getDefaultFilter,
  selectPayments,
  type HistoryFilter,
} from '../../services/payments/historyFilter';
import type { HistoryRow } from '../../services/payments/historyRows';
import { HISTORY_SECTIONS, type HistorySection } from '../../services/payments/paymentStatus';
import { ActiveFilters } from './filter/ActiveFilters';
import { FilterButton } from './filter/FilterButton';
import { HistoryEmptyState } from './list/HistoryEmptyState';
import { MonthHeadingRow } from './list/MonthHeadingRow';
import { SummaryCard } from './list/SummaryCard';
import { useHistoryRows } from './list/useHistoryRows';
import { PaymentRow } from './PaymentRow';
import { ShareCsvButton } from './ShareCsvButton';
import { usePaymentHistory } from './usePaymentHistory';

/** Lets the first screenful render before older months are parsed for the filters. */
const PRELOAD_DELAY_MS = 400;

function getRowKey(row: HistoryRow): string {
  return row.kind === 'month' ? `month:${row.month}` : `payment:${row.id}`;
}

function getRowType(row: HistoryRow): string {
  return row.kind === 'month' ? 'month' : 'payment';
}

export function PaymentsScreen({ navigation, route }: TabScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const { record, history } = usePaymentHistory();
  const today = useToday();
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const section = route.params?.section ?? 'past';
  const [filters, setFilters] = useState<Partial<Record<HistorySection, HistoryFilter>>>({});
  const query = useMemo(
    () => ({ section, today, filter: filters[section] ?? getDefaultFilter(section, today) }),
    [section, today, filters],
  );
  const payments = useMemo(() => (history ? selectPayments(history, query) : []), [history, query]);
  const { rows, appendRows } = useHistoryRows(payments, today);
  const changeFilter = useCallback(
    (filter: HistoryFilter): void => setFilters((current) => ({ ...current, [section]: filter })),
    [section],
  );

  useScrollToTop(listRef);
  useEffect(() => history?.startPreload(PRELOAD_DELAY_MS), [history]);

  const showPeriod = useCallback(
    ({ period, rowCount }: ChartBar): void => {
      if (rowCount > 0) {
        changeFilter({ ...query.filter, selectedPeriod: period });
      } else {
        navigation.setParams({ section: 'upcoming' });
      }
    },
    [changeFilter, navigation, query],
  );

  return (
    <ListPage
      title={t('features.payments')}
      titleAccessory={
        history && <FilterButton history={history} query={query} onChangeFilter={changeFilter} />
      }
      headerAction={<ShareCsvButton payments={payments} />}
      toolbar={
        <View style={styles.toolbar}>
          <UnderlineTabs
            tabs={HISTORY_SECTIONS.map((value) => ({ value, label: t(`payments.tabs.${value}`) }))}
            selectedValue={section}
            onSelect={(value) => navigation.setParams({ section: value })}
          />
          <ActiveFilters query={query} onChangeFilter={changeFilter} />
          {history && payments.length > 0 && (
            <SummaryCard
              history={history}
              query={query}
              payments={payments}
              onSelectBar={showPeriod}
            />
          )}
        </View>
      }
      record={record}
      skippedCount={record.data?.skippedCount}
      listRef={listRef}
      items={rows}
      onEndReached={appendRows}
      initialRowCount={7}
      getItemKey={getRowKey}
      getItemType={getRowType}
      renderItem={(row) =>
        row.kind === 'month' ? (
          <MonthHeadingRow heading={row} />
        ) : (
          <PaymentRow payment={row} today={today} />
        )
      }
      emptyState={
        history && (
          <HistoryEmptyState history={history} query={query} onChangeFilter={changeFilter} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ toolbar: { marginTop: -6, gap: 12 } });
