import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { toDayValue } from '@/domain/values/dates';
import { datePicker } from '@/platform/device/datePicker';
import { fromPickerDate } from '@/platform/device/pickerDates';
import type { DatePickerMode, InlineDatePickerProps } from '@/platform/pickers';

import { describeOnPlatform } from './deviceTestSupport';

// The iOS component is real. The Android one requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } },
);

const INITIAL_DATE = new Date(2024, 0, 1, 8, 30);
const PICKED_DATE = new Date(2024, 5, 15, 8, 30);
const PICKED_DATE_TIME = new Date(2024, 5, 15, 21, 45);

describeOnPlatform('android', () => {
  /** Each dialog takes the next response: a date to confirm, a dismissal or an error. */
  async function openDialogs(mode: DatePickerMode, responses: (Date | 'dismissal' | 'error')[]) {
    if (datePicker.kind !== 'dialog') throw new Error(`Unexpected picker: kind=${datePicker.kind}`);
    const dialogs: AndroidNativeProps[] = [];
    jest.mocked(DateTimePickerAndroid.open).mockImplementation((dialog) => {
      const response = responses[dialogs.push(dialog) - 1];
      if (response === 'dismissal') dialog.onDismiss?.();
      else if (response === 'error') dialog.onError?.(new Error('Not attached to an activity'));
      else dialog.onValueChange?.({ nativeEvent: { timestamp: response.getTime(), utcOffset: 0 } }, response);
    });
    return { result: await datePicker.open(mode, INITIAL_DATE, new AbortController().signal), dialogs };
  }

  test('returns the result of one dialog in date mode', async () => {
    const { result } = await openDialogs('date', [PICKED_DATE]);

    expect(result).toEqual(PICKED_DATE);
  });

  test('opens the time dialog on the picked date', async () => {
    const { dialogs } = await openDialogs('dateTime', [PICKED_DATE, PICKED_DATE_TIME]);

    expect(dialogs).toMatchObject([
      { mode: 'date', value: INITIAL_DATE },
      { mode: 'time', value: PICKED_DATE },
    ]);
  });

  test('returns the result of the time dialog in dateTime mode', async () => {
    const { result } = await openDialogs('dateTime', [PICKED_DATE, PICKED_DATE_TIME]);

    expect(result).toEqual(PICKED_DATE_TIME);
  });

  test.each([
    ['the date dialog is dismissed', ['dismissal' as const]],
    ['the time dialog is dismissed', [PICKED_DATE, 'dismissal' as const]],
    ['a dialog cannot open', ['error' as const]],
  ])('returns null when %s', async (_description, responses) => {
    const { result } = await openDialogs('dateTime', responses);

    expect(result).toBeNull();
  });

  function abortOpenDialog(appStatus: 'active' | 'background') {
    if (datePicker.kind !== 'dialog') throw new Error(`Unexpected picker: kind=${datePicker.kind}`);
    jest.mocked(DateTimePickerAndroid.open).mockReset();
    jest.mocked(DateTimePickerAndroid.dismiss).mockReset().mockResolvedValue(true);
    const controller = new AbortController();
    void datePicker.open('date', INITIAL_DATE, controller.signal);
    AppState.currentState = appStatus;
    controller.abort();
  }

  test('dismisses the dialog when its signal aborts', () => {
    abortOpenDialog('active');

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('defers a dismissal in the background until the app resumes', () => {
    abortOpenDialog('background');
    expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('allows the years 1 to 9999', async () => {
    const { dialogs } = await openDialogs('date', [PICKED_DATE]);

    const limits = [dialogs[0].minimumDate!, dialogs[0].maximumDate!];
    expect(limits.map(fromPickerDate).map(toDayValue)).toEqual(['0001-01-01', '9999-12-31']);
  });
});

describeOnPlatform('ios', () => {
  function renderPicker(props: Partial<InlineDatePickerProps>) {
    if (datePicker.kind !== 'inline') throw new Error(`Unexpected picker: kind=${datePicker.kind}`);
    const defaultProps = { value: INITIAL_DATE, accentColor: 'red', isDark: false, onChange: jest.fn() };
    render(<datePicker.View mode="date" {...defaultProps} {...props} />);
    return screen.UNSAFE_getByType(DateTimePicker);
  }

  test.each([
    ['date', 'date'],
    ['dateTime', 'datetime'],
  ] as const)('displays mode %s as an inline %s picker', (mode, nativeMode) => {
    expect(renderPicker({ mode }).props).toMatchObject({ display: 'inline', mode: nativeMode });
  });

  test("follows the app's theme instead of the system's", () => {
    expect(renderPicker({ isDark: true }).props.themeVariant).toBe('dark');
  });

  test("reports the native view's change event as a date", () => {
    const onChange = jest.fn();
    renderPicker({ onChange });

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});
