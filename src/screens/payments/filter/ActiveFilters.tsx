import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import {
  getDefaultFilter,
  type HistoryFilter,
  type HistoryQuery,
} from '../../../services/payments/historyFilter';
import { findRangeName, formatDateRange } from '../paymentText';

interface ActiveFiltersProps {
  query: HistoryQuery;
  onChangeFilter(filter: HistoryFilter): void;
}

interface ActiveFilter {
  label: string;
  /** The fields that change when this filter is removed. */
  removal: Partial<HistoryFilter>;
}

/** A removable chip for each filter that the date preset's chip does not already show. */
export function ActiveFilters({ query, onChangeFilter }: ActiveFiltersProps): ReactElement | null {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const { filter } = query;
  const { types, statuses, searchText, selectedPeriod } = filter;
  const defaultFilter = getDefaultFilter(query.section, query.today);
  const activeFilters: ActiveFilter[] = [
    ...types.map((type) => ({
      label: type,
      removal: { types: types.filter((other) => other !== type) },
    })),
    ...statuses.map((status) => ({
      label: t(`payments.status.${status}`),
      removal: { statuses: statuses.filter((other) => other !== status) },
    })),
  ];
  if (selectedPeriod) {
    const label =
      findRangeName(dateFormatter, selectedPeriod) ??
      formatDateRange(t, dateFormatter, selectedPeriod);
    activeFilters.unshift({ label, removal: { selectedPeriod: undefined } });
  }
  if (filter.preset === 'custom') {
    const label = formatDateRange(t, dateFormatter, filter);
    activeFilters.unshift({ label, removal: { preset: defaultFilter.preset } });
  }
  if (searchText !== '') {
    const label = t('paymentFilter.searchChip', { searchText });
    activeFilters.unshift({ label, removal: { searchText: '' } });
  }
  if (activeFilters.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {activeFilters.map(({ label, removal }, index) => (
        <Chip
          key={index}
          label={label}
          trailingIcon="x"
          accessibilityLabel={t('paymentFilter.remove', { label })}
          onPress={() => onChangeFilter({ ...filter, ...removal })}
        />
      ))}
      {activeFilters.length > 1 && (
        <Button
          variant="text"
          label={t('paymentFilter.clearAll')}
          onPress={() => onChangeFilter(defaultFilter)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    marginVertical: -6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
