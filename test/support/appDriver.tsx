import { setImmediate } from 'node:timers';

import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Children, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { App } from '@/App';
import { toLocalDate } from '@/domain/values/dates';
import type { DatePicker } from '@/platform/pickers';
import { hideSnackbar } from '@/stores/snackbarStore';

import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';
import { waitForCryptography } from '../fakes/nodeCryptography';

type Name = string | RegExp;

const IDLE_ROUND_COUNT = 12;
const ROUND_DURATION_MS = 50;
const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|switch|link)$/;

let dialogDate: Date | null = null;

function createDatePicker(): DatePicker {
  if (Platform.OS === 'android') return { kind: 'dialog', open: () => Promise.resolve(dialogDate) };
  return { kind: 'inline', View: (props) => <View testID="date-picker" {...props} /> };
}

/** Lets storage calls, cryptography, debounces and transitions finish. It advances Jest's timers by 600 ms. */
export async function waitUntilIdle() {
  for (let round = 0; round < IDLE_ROUND_COUNT; round += 1) {
    await act(async () => {
      do await new Promise((resolve) => setImmediate(resolve));
      while (await waitForCryptography());
      jest.advanceTimersByTime(ROUND_DURATION_MS);
    });
  }
}

/** Launches the whole app. Seed `platform` first through `createTestContext`. */
export async function launchApp(platform = createFakePlatform()) {
  hideSnackbar();
  render(<App platform={{ ...platform, datePicker: createDatePicker() }} />);
  await waitUntilIdle();
  return platform;
}

export async function restartApp(platform: FakePlatform) {
  screen.unmount();
  await waitUntilIdle();
  await launchApp(platform);
}

/** Returns the last match, since a sheet or dialog is rendered after the controls that it covers. */
export function getControl(name: Name) {
  const controls = screen.getAllByRole(PRESSABLE_ROLES, { name });
  const labelledControls = controls.filter((control) => screen.queryAllByLabelText(name).includes(control));
  return (labelledControls.length > 0 ? labelledControls : controls).at(-1)!;
}

export async function pressControl(name: Name) {
  fireEvent.press(getControl(name));
  await waitUntilIdle();
}

export async function doubleTapControl(name: Name) {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await waitUntilIdle();
}

export async function longPressControl(name: Name) {
  fireEvent(getControl(name), 'longPress');
  await waitUntilIdle();
}

export async function typeText(label: Name, text: string) {
  const input = screen.getAllByLabelText(label).findLast((element) => String(element.type) === 'TextInput');
  if (!input) throw new Error(`Text input not found: label=${String(label)}`);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  await waitUntilIdle();
}

/** Chooses an option of a `SelectField` by its visible label. */
export async function selectOption(fieldLabel: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${fieldLabel}, `));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((element) => element.props.prompt === fieldLabel);
  const items = Children.toArray(picker?.props.children) as ReactElement<{ label: string; value: string }>[];
  const item = items.find(({ props }) => props.label === optionLabel);
  if (!picker || !item)
    throw new Error(`Option not found: fieldLabel=${fieldLabel}, optionLabel=${optionLabel}`);
  fireEvent(picker, 'valueChange', item.props.value);
  await (Platform.OS === 'ios' ? pressControl('Done') : waitUntilIdle());
}

/** Chooses `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm:ss` in a `DateField`. */
export async function pickDate(fieldLabel: string, wallClock: string) {
  dialogDate = toLocalDate(wallClock);
  await pressControl(new RegExp(`^${fieldLabel}, `));
  if (Platform.OS === 'android') return;
  fireEvent(screen.getByTestId('date-picker'), 'change', dialogDate);
  await pressControl('Done');
}

export async function advanceClock(platform: FakePlatform, durationMs: number) {
  act(() => platform.clock.advance(durationMs));
  await waitUntilIdle();
}

export async function sendToBackgroundAndReturn(platform: FakePlatform) {
  act(() => platform.appState.emit('background'));
  act(() => platform.appState.emit('active'));
  await waitUntilIdle();
}

/** Opens a library from Home, and unlocks it when `password` is given. */
export async function openLibrary(name = 'Items', password?: string) {
  await pressControl(new RegExp(`^${name}, `));
  if (password !== undefined) await enterPassword(password);
}

export async function enterPassword(password: string) {
  await typeText('Password', password);
  await pressControl('Unlock');
}

export async function openLibrarySettings() {
  await pressControl('Library menu');
  await pressControl('Library settings');
}

/** Returns the accessible names of the visible controls that match, in screen order. */
export function listControlNames(name: RegExp) {
  return screen
    .queryAllByLabelText(name)
    .filter((element) => PRESSABLE_ROLES.test(String(element.props.role)))
    .map((element) => String(element.props.accessibilityLabel));
}

/** Like `listControlNames`, for rows of a FlashList, whose recycled cells are not rendered in screen order. */
export function listRowNames(name: RegExp) {
  const getPosition = (element: ReactTestInstance | null): number => {
    if (!element) return 0;
    return 'renderItem' in element.props && 'index' in element.props
      ? element.props.index
      : getPosition(element.parent);
  };
  return screen
    .queryAllByLabelText(name)
    .sort((first, second) => getPosition(first) - getPosition(second))
    .map((element) => String(element.props.accessibilityLabel));
}

/** Returns every text, input value and accessibility label that is mounted, including on covered screens. */
export function getRenderedText() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string')
    .flatMap((element) => [...element.children, ...Object.values(element.props)])
    .filter((item) => typeof item === 'string')
    .join('\n');
}
