import type { CalendarDate } from '@bluewren/contract/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useDevice } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useAppTheme } from '../../theme/theme';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

export interface DateFieldProps extends FieldProps {
  /** An empty string when no date is chosen. */
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

function clampDate(
  date: CalendarDate,
  minimumDate: CalendarDate = date,
  maximumDate: CalendarDate = date,
): CalendarDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { datePicker } = useDevice();
  const { locale } = useLanguage();
  const isDark = useAppTheme().dark;
  const today = useToday();
  // The date shown in the open picker; null while the picker is closed.
  const [pickerDate, setPickerDate] = useState<CalendarDate | null>(null);

  const closePicker = (): void => setPickerDate(null);
  const confirmDate = (date: CalendarDate): void => {
    closePicker();
    onChange(date);
  };
  const pickerProps = {
    label: fieldProps.label,
    minimumDate,
    maximumDate,
    locale,
    isDark,
    onDismiss: closePicker,
  };

  return (
    <View>
      <PickerButton
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        placeholder={t('common.chooseDate')}
        onPress={() => setPickerDate(clampDate(value || today, minimumDate, maximumDate))}
      />
      {pickerDate !== null && datePicker.presentation === 'dialog' && (
        <datePicker.View {...pickerProps} value={pickerDate} onChange={confirmDate} />
      )}
      {pickerDate !== null && datePicker.presentation === 'inline' && (
        <ConfirmDialog
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          onConfirm={() => confirmDate(pickerDate)}
          onCancel={closePicker}
        >
          <View style={styles.inlinePicker}>
            <datePicker.View {...pickerProps} value={pickerDate} onChange={setPickerDate} />
          </View>
        </ConfirmDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ inlinePicker: { alignItems: 'center' } });
