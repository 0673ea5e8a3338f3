import { act, fireEvent, screen } from '@testing-library/react-native';

import * as fieldInputModule from '@/components/fields/FieldInput';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { saveViewState } from '@/services/viewStates';
import { updateLibraryScreenState } from '@/stores/libraryScreenStore';

import { GERMAN } from '../fakes/locales';
import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../support/allFieldTypes';
import { doubleTapControl, getControl, pressControl, selectOption, typeText } from '../support/appDriver';
import { launchLibrary } from '../support/recordScreens';

const NEW_ENTRY = ['Add entry'];

test('saves 93,5 as 93.5 in German', async () => {
  const { listValues } = await launchLibrary({ fields: { Weight: 'number' } }, NEW_ENTRY, GERMAN);

  await typeText('Weight', '93,5');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Weight: 93.5 }]);
});

test('focuses the first keyboard field of a new record, also after a date field', async () => {
  await launchLibrary({ fields: { Day: 'date', Weight: 'number', Note: 'text' } }, NEW_ENTRY);

  expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', true);
  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', false);
});

test('focuses no field of an existing record', async () => {
  await launchLibrary({ records: [{ Name: 'Old name' }] }, ['Old name', 'Edit']);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
});

test('displays how a number with a grouping separator is read', async () => {
  await launchLibrary({ fields: { Weight: 'number' } }, NEW_ENTRY, GERMAN);

  await typeText('Weight', '1.789');

  expect(screen.getByText('Read as 1789')).toBeVisible();
});

test('makes a number negative with the sign button', async () => {
  await launchLibrary({ fields: { Balance: 'number' } }, NEW_ENTRY);
  await typeText('Balance', '12');

  await pressControl('Switch sign of Balance');

  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('-12');
});

test('adds https:// to a bare host on blur', async () => {
  await launchLibrary({ fields: { Website: 'url' } }, NEW_ENTRY);

  await typeText('Website', 'example.com');

  expect(screen.getByLabelText('Website')).toHaveDisplayValue('https://example.com');
});

test('changes only the edited value of a record with all 14 types', async () => {
  const options = { fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES] };
  const { listValues } = await launchLibrary(options, [ALL_TYPE_VALUES.Name, 'Edit']);

  await selectOption('Size', 'Large');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ ...ALL_TYPE_VALUES, Size: 'Large' }]);
});

test('returns to the library after saving an edit', async () => {
  await launchLibrary({ records: [{ Name: 'Old name' }] }, ['Old name', 'Edit']);

  await typeText('Name', 'New name');
  await pressControl('Save');

  expect(getControl('New name')).toBeVisible();
});

test('starts a new record on the selected calendar day', async () => {
  const { library } = await launchLibrary({ fields: { Day: 'date' } }, ['Calendar']);
  act(() => updateLibraryScreenState(library.id, { selectedDay: '2026-03-02' }));

  await pressControl('Add entry');

  expect(getControl('Day, Monday 2 March 2026')).toBeVisible();
});

test('clears a rating', async () => {
  const options = {
    fields: { Name: 'text', Rating: 'rating' } as const,
    records: [{ Name: 'Rated', Rating: 4 }],
  };
  const { listValues } = await launchLibrary(options, ['Rated', 'Edit']);

  await pressControl('Clear Rating');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Name: 'Rated' }]);
});

test('renders one input for a keystroke in a form of 50 fields', async () => {
  const types = Object.values(ALL_TYPE_FIELDS);
  const fields = Object.fromEntries(
    Array.from({ length: 50 }, (_item, index) => [`Field ${index}`, types[index % types.length]!]),
  );
  const renderSpy = jest.spyOn(fieldInputModule, 'FieldInput');
  await launchLibrary({ fields }, NEW_ENTRY);
  renderSpy.mockClear();

  fireEvent.changeText(screen.getByLabelText('Field 14'), 'a');

  expect(renderSpy.mock.calls.map(([{ field }]) => field.label)).toEqual(['Field 14']);
  renderSpy.mockRestore();
});

test('keeps the form after a failed write', async () => {
  const { platform } = await launchLibrary({}, NEW_ENTRY);
  await typeText('Name', 'Typed');
  platform.faults.failMatching(/INTO records/);

  await pressControl('Save');

  expect(screen.getByText(/out of storage/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed');
});

test('saves one record and closes one screen on a double tap', async () => {
  const { listValues } = await launchLibrary({}, NEW_ENTRY);
  await typeText('Name', 'Typed');

  await doubleTapControl('Save');

  expect(await listValues()).toEqual([{ Name: 'Typed' }]);
  expect(getControl('Add entry')).toBeVisible();
});

test('saves two records through "Save and add another"', async () => {
  const { listValues } = await launchLibrary({ fields: { Name: 'text', Note: 'text' } }, NEW_ENTRY);
  await typeText('Note', 'First');

  await pressControl('Save and add another');
  await typeText('Name', 'Second');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Name: 'Second' }, { Note: 'First' }]);
});

test('adds and selects a choice option without losing typed text', async () => {
  const fields = { Name: 'text' as const, Genre: { type: 'singleChoice' as const, options: ['Thai'] } };
  const { listValues } = await launchLibrary({ fields }, NEW_ENTRY);
  await typeText('Name', 'Typed');

  await pressControl('Add option to Genre');
  await typeText('Option', 'Greek');
  await pressControl('Add');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Name: 'Typed', Genre: 'Greek' }]);
});

test('reports a saved record that the filters hide', async () => {
  const { context, library } = await launchLibrary({}, NEW_ENTRY);
  const filter = { fieldId: library.getField('Name').id, op: 'contains' as const, value: 'Thai' };
  await saveViewState(context, library.id, { ...DEFAULT_VIEW_STATE, filters: [filter] });

  await typeText('Name', 'Trattoria');
  await pressControl('Save');

  expect(screen.getByText(/filters hide it/)).toBeVisible();
});

test('deletes the edited record after confirmation', async () => {
  const { listValues } = await launchLibrary({ records: [{ Name: 'Old name' }] }, ['Old name', 'Edit']);
  await typeText('Name', 'Changed');

  await pressControl('Delete entry');
  await pressControl('Delete');

  expect(await listValues()).toEqual([]);
  expect(screen.getByText('No entries yet')).toBeVisible();
});

test('saves a generated password with the chosen options', async () => {
  const { listValues } = await launchLibrary({ fields: { Code: 'secret' } }, [...NEW_ENTRY, 'Generate Code']);

  for (const name of ['Lowercase letters', 'Capital letters', 'Symbols', 'Shorter']) await pressControl(name);
  await pressControl('Use this password');
  await pressControl('Save');

  expect(await listValues()).toEqual([{ Code: expect.stringMatching(/^\d{19}$/) }]);
});

test('displays eight dots for a secret input of any length', async () => {
  await launchLibrary({ fields: { Code: 'secret' } }, NEW_ENTRY);

  await typeText('Code', '0042');

  expect(screen.getByPlaceholderText('••••••••')).toHaveDisplayValue('');
});
