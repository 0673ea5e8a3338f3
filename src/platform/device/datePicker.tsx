import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { AppState, Platform } from 'react-native';

import type { DatePicker, DatePickerMode, InlineDatePickerProps } from '../pickers';
import { fromPickerDate, PICKER_DATE_RANGE, toPickerDate } from './pickerDates';

type DialogMode = 'date' | 'time';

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

/** Android rejects a fragment transaction in the background, so the dismissal waits for the foreground. */
function dismissDialog(mode: DialogMode): void {
  if (AppState.currentState === 'background') {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      dismissDialog(mode);
    });
    return;
  }
  // It rejects when the app has no activity, and then there is no dialog either.
  DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
}

/** Resolves to null when the dialog is dismissed, or cannot open because the app has no activity. */
function openDialog(mode: DialogMode, value: Date, signal: AbortSignal): Promise<Date | null> {
  const handleAbort = (): void => dismissDialog(mode);
  signal.addEventListener('abort', handleAbort);
  return new Promise<Date | null>((resolve) => {
    DateTimePickerAndroid.open({
      ...PICKER_DATE_RANGE,
      mode,
      value: toPickerDate(value),
      onValueChange: (_event, pickerDate) => resolve(fromPickerDate(pickerDate)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  }).finally(() => signal.removeEventListener('abort', handleAbort));
}

/** Android has no dialog for both. Each dialog keeps the part of its value that it does not edit. */
async function openDialogs(mode: DatePickerMode, value: Date, signal: AbortSignal): Promise<Date | null> {
  const date = await openDialog('date', value, signal);
  return date !== null && mode === 'dateTime' ? openDialog('time', date, signal) : date;
}

export const datePicker: DatePicker =
  Platform.OS === 'ios' ? { kind: 'inline', View: InlineDatePicker } : { kind: 'dialog', open: openDialogs };
