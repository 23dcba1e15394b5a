import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/overlays/Sheet';
import {
  listFilterOptions,
  type FilterOptions,
  type HistoryFilter,
  type HistoryQuery,
} from '../../../services/payments/historyFilter';
import type { PaymentHistory } from '../../../services/payments/PaymentHistory';
import { FilterForm } from './FilterForm';

interface FilterButtonProps {
  history: PaymentHistory;
  query: HistoryQuery;
  onChangeFilter(filter: HistoryFilter): void;
}

/** A chip that names the date preset and opens the filter sheet. */
export function FilterButton({ history, query, onChangeFilter }: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  // Null while the sheet is closed.
  const [sheetOptions, setSheetOptions] = useState<FilterOptions | null>(null);
  const label = t(`paymentFilter.presets.${query.filter.preset}`);

  function applyFilter(filter: HistoryFilter): void {
    setSheetOptions(null);
    onChangeFilter(filter);
  }

  return (
    <View style={styles.container}>
      <Chip
        icon="sliders"
        label={label}
        accessibilityLabel={t('paymentFilter.open', { label })}
        onPress={() => setSheetOptions(listFilterOptions(history, query))}
      />
      {sheetOptions && (
        <Sheet title={t('paymentFilter.title')} onClose={() => setSheetOptions(null)}>
          <FilterForm query={query} options={sheetOptions} onApply={applyFilter} />
        </Sheet>
      )}
    </View>
  );
}

// The chip's touch target extends beyond the title row instead of making it taller.
const styles = StyleSheet.create({ container: { maxWidth: '100%', marginVertical: -6 } });
