import { screen } from '@testing-library/react-native';

import { DragHandle } from '@/components/reorder/SortableList';
import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { saveViewState } from '@/services/viewStates';

import {
  enterPassword,
  getControl,
  getRenderedText,
  launchApp,
  listControlNames,
  listRowNames,
  openLibrary,
  openLibrarySettings,
  pressControl,
  selectOption,
  sendToBackgroundAndReturn,
  typeText,
} from '../support/appDriver';
import { createTestContext, createTestLibrary, listLabelledValues } from '../support/builders';

async function openEditor(options: NonNullable<Parameters<typeof createTestLibrary>[1]>) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, options);
  await launchApp(context.platform);
  await openLibrary('Items', options.password);
  await openLibrarySettings();
  await pressControl('Edit fields');
  return { context, library };
}

async function changeType(fieldLabel: string, typeLabel: string) {
  await pressControl(new RegExp(`^${fieldLabel}, `));
  await selectOption('Type', typeLabel);
}

test('a type change is confirmed with counts and examples', async () => {
  await openEditor({ records: [{ Name: '12' }, { Name: '0123' }, { Name: 'abc' }, { Name: 'def' }] });
  await changeType('Name', 'Number');

  await pressControl('Save');

  for (const label of ['Kept: 1', 'Changed: 1', 'Cleared: 2'])
    expect(screen.getByLabelText(label)).toBeVisible();
  expect(screen.getByText('“0123” becomes “123”')).toBeVisible();
});

test('declining the confirmation changes no record', async () => {
  const { context, library } = await openEditor({ records: [{ Name: 'abc' }] });
  await changeType('Name', 'Number');

  await pressControl('Save');
  await pressControl('Keep editing');

  expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 'abc' }]);
});

test('changing a secret field warns, and shows no value', async () => {
  await openEditor({ fields: { Code: 'secret' }, records: [{ Code: 'hunter2' }] });
  await changeType('Code', 'Number');

  await pressControl('Save');

  expect(screen.getByText(/will no longer be hidden/)).toBeVisible();
  expect(getRenderedText()).not.toContain('hunter2');
});

test('changing text to a choice prefills the options from the values', async () => {
  await openEditor({ records: [{ Name: 'Oslo' }, { Name: 'Bergen' }, { Name: 'oslo' }] });

  await changeType('Name', 'Single choice');

  expect(listControlNames(/^Remove (?!field)/)).toEqual(['Remove Bergen', 'Remove Oslo']);
});

describe('with a choice field', () => {
  const options = {
    fields: { Size: { type: 'singleChoice' as const, options: ['Small', 'Large'] } },
    records: [{ Size: 'Small' }, { Size: 'Small' }],
  };

  test('removing an option shows how many records use it', async () => {
    await openEditor(options);
    await pressControl(/^Size, /);

    await pressControl('Remove Small');

    expect(screen.getByText(/^2 entries use this option/)).toBeVisible();
  });

  test('renaming an option rewrites the records', async () => {
    const { context, library } = await openEditor(options);
    await pressControl(/^Size, /);

    await pressControl('Small');
    await pressControl('Rename');
    await typeText('Option name', 'Tiny');
    await pressControl('Rename');
    await pressControl('Save');
    await pressControl('Apply changes');

    expect(await listLabelledValues(context, library.id)).toEqual([{ Size: 'Tiny' }, { Size: 'Tiny' }]);
  });
});

test('unsaved edits survive a relock', async () => {
  const { context } = await openEditor({ password: 'abcd' });
  await pressControl(/^Name, /);
  await typeText('Label', 'Title');

  await sendToBackgroundAndReturn(context.platform);
  await enterPassword('abcd');

  expect(getControl('Title, Text')).toBeVisible();
});

test('discarded edits do not return', async () => {
  await openEditor({});
  await typeText('Library name', 'Lamps');
  await pressControl('Close');
  await pressControl('Discard');

  await pressControl('Edit fields');

  expect(screen.getByLabelText('Library name')).toHaveDisplayValue('Items');
});

describe('with 50 fields', () => {
  const fields = Object.fromEntries(
    Array.from({ length: 50 }, (_, index) => [`Field ${index}`, 'text' as const]),
  );

  test('"Add field" is disabled', async () => {
    await openEditor({ fields });

    expect(getControl('Add field')).toBeDisabled();
  });

  test('a keystroke renders one field', async () => {
    await openEditor({ fields });
    await pressControl(/^Field 3, /);
    // Each render of a field gives its handle a new props object.
    const listHandleProps = () => screen.UNSAFE_getAllByType(DragHandle).map((handle) => handle.props);
    const propsBefore = new Set(listHandleProps());

    await typeText('Label', 'Field 3a');

    expect(listHandleProps().filter((props) => !propsBefore.has(props))).toHaveLength(1);
  });
});

test.each(['calendar', 'graph'] as const)(
  'deleting the field that the %s view, the sort and a filter use leaves a working screen',
  async (defaultView) => {
    const context = await createTestContext();
    const library = await createTestLibrary(context, {
      defaultView,
      fields: { Name: 'text', Day: 'date', Weight: 'number' },
      records: [
        { Name: 'Early', Day: '2026-03-01', Weight: 1 },
        { Name: 'Middle', Day: '2026-03-05', Weight: 2 },
        { Name: 'Late', Day: '2026-03-10', Weight: 3 },
      ],
    });
    const fieldId = library.getField('Day').id;
    await saveViewState(context, library.id, {
      ...DEFAULT_VIEW_STATE,
      sortFieldId: fieldId,
      groupFieldId: fieldId,
      filters: [{ fieldId, op: 'greaterThan', value: '2026-03-02' }],
    });
    await launchApp(context.platform);
    await openLibrary();
    await openLibrarySettings();
    await pressControl('Edit fields');

    await pressControl(/^Day, Date/);
    await pressControl('Remove field');
    await pressControl('Save');
    await pressControl('Apply changes');
    await pressControl('Back');

    expect(listRowNames(/^(Early|Middle|Late)$/)).toEqual(['Late', 'Middle', 'Early']);
  },
);
