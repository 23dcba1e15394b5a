import { toLocalCalendarDate, toLocalNoon } from '@bluewren/contract/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '../core';

const isAndroid = Platform.OS === 'android';

function NativeDatePickerView(props: DatePickerProps): ReactElement {
  const { minimumDate, maximumDate } = props;
  return (
    <DateTimePicker
      mode="date"
      display={isAndroid ? 'default' : 'spinner'}
      accessibilityLabel={props.label}
      locale={props.locale}
      themeVariant={props.isDark ? 'dark' : 'light'}
      value={toLocalNoon(props.value)}
      minimumDate={minimumDate ? toLocalNoon(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
      onValueChange={(_event, date) => props.onChange(toLocalCalendarDate(date))}
      onDismiss={props.onDismiss}
    />
  );
}

export const nativeDatePicker: DatePicker = {
  presentation: isAndroid ? 'dialog' : 'inline',
  View: NativeDatePickerView,
};
