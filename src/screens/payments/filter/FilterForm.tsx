import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { FieldError } from '../../../components/fields/FieldError';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { SearchField } from '../../../components/fields/SearchField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  getDefaultFilter,
  historyFilterSchema,
  listRangePresets,
  type FilterOptions,
  type HistoryFilter,
  type HistoryQuery,
} from '../../../services/payments/historyFilter';
import { SECTION_GAP } from '../../../theme/metrics';
import { ChipGroup } from './ChipGroup';

interface FilterFormProps {
  query: HistoryQuery;
  options: FilterOptions;
  onApply(filter: HistoryFilter): void;
}

const DATE_FIELD_NAMES = ['from', 'to'] as const;
/** Keeps the search field, at the top of the sheet, above the keyboard. */
const MIN_WINDOW_HEIGHT_FRACTION = 0.62;

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function FilterForm({ query, options, onApply }: FilterFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, setValue, handleSubmit } = useValidatedForm<
    HistoryFilter,
    HistoryFilter
  >({
    schema: historyFilterSchema,
    defaultValues: query.filter,
  });
  const [preset, types, statuses] = useWatch({ control, name: ['preset', 'types', 'statuses'] });
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_FRACTION;
  const hasDateError =
    preset === 'custom' && DATE_FIELD_NAMES.some((name) => formState.errors[name]);
  const submitForm = (): Promise<void> => handleSubmit((filter) => onApply(filter))();
  return (
    <View style={[styles.form, { minHeight }]}>
      <Controller
        control={control}
        name="searchText"
        render={({ field, fieldState }) => (
          <FieldFrame label={t('paymentFilter.search')} error={fieldState.error?.message}>
            <SearchField
              ref={field.ref}
              label={t('paymentFilter.search')}
              placeholder={t('paymentFilter.searchPlaceholder')}
              value={field.value}
              hasError={fieldState.invalid}
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          </FieldFrame>
        )}
      />
      <ChipGroup
        title={t('paymentFilter.dates')}
        role="radio"
        values={listRangePresets(query.section)}
        checkedValues={[preset]}
        getLabel={(value) => t(`paymentFilter.presets.${value}`)}
        onPress={(value) => setValue('preset', value)}
      />
      {preset === 'custom' &&
        DATE_FIELD_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'to' }}
            render={({ field, fieldState }) => (
              <DateField
                label={t(`paymentFilter.${name}`)}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      <ChipGroup
        title={t('paymentFilter.type')}
        role="checkbox"
        values={options.types}
        checkedValues={types}
        getLabel={(type) => type}
        onPress={(type) => setValue('types', toggleValue(types, type))}
      />
      <ChipGroup
        title={t('paymentFilter.status')}
        role="checkbox"
        values={options.statuses}
        checkedValues={statuses}
        getLabel={(status) => t(`payments.status.${status}`)}
        onPress={(status) => setValue('statuses', toggleValue(statuses, status))}
      />
      <View style={styles.actions}>
        {hasDateError && <FieldError message={t('paymentFilter.checkDates')} />}
        <Button label={t('paymentFilter.apply')} onPress={submitForm} />
        <Button
          variant="text"
          label={t('paymentFilter.clear')}
          onPress={() => onApply(getDefaultFilter(query.section, query.today))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SECTION_GAP },
  actions: { marginTop: 'auto', gap: 6 },
});
