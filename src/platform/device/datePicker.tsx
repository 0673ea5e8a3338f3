import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerMode, InlineDatePickerProps } from '../pickers';
import { fromPickerDate, PICKER_DATE_RANGE, toPickerDate } from './pickerDates';

function InlineDatePicker({
  mode,
  value,
  accentColor,
  isDark,
  onChange,
}: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...PICKER_DATE_RANGE}
      display="inline"
      mode={mode === 'date' ? 'date' : 'datetime'}
      value={toPickerDate(value)}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, pickerDate) => onChange(fromPickerDate(pickerDate))}
    />
  );
}

/** Resolves to null when the dialog is dismissed, or cannot open because the app has no activity. */
function openDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...PICKER_DATE_RANGE,
      mode,
      value: toPickerDate(value),
      onValueChange: (_event, pickerDate) => resolve(fromPickerDate(pickerDate)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no dialog for both. Each dialog keeps the part of its value that it does not edit. */
async function openDialogs(mode: DatePickerMode, value: Date): Promise<Date | null> {
  const date = await openDialog('date', value);
  return date !== null && mode === 'dateTime' ? openDialog('time', date) : date;
}

export const datePicker: DatePicker =
  Platform.OS === 'ios' ? { kind: 'inline', View: InlineDatePicker } : { kind: 'dialog', open: openDialogs };
