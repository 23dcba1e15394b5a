import { isCalendarDate } from '@bluewren/contract/dates';
import type { ReactElement } from 'react';
import type { DatePicker, DatePickerProps } from '../../../src/device/core';

function BrowserDatePickerView(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => isCalendarDate(target.value) && props.onChange(target.value)}
      style={{
        alignSelf: 'stretch',
        padding: 16,
        border: '1px solid #7d8794',
        borderRadius: 12,
        font: '16px Inter',
        colorScheme: props.isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const browserDatePicker: DatePicker = {
  presentation: 'inline',
  View: BrowserDatePickerView,
};
