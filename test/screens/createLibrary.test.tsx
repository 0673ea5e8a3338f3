import { fireEvent, screen } from '@testing-library/react-native';

import { listLibraries } from '@/services/libraries';

import {
  doubleTapControl,
  getControl,
  launchApp,
  listControlNames,
  pressControl,
  selectOption,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createTestContext } from '../support/builders';

async function openEditor(startingPoint: string) {
  const context = await createTestContext();
  await launchApp(context.platform);
  await pressControl('New library');
  await pressControl(startingPoint);
  return context;
}

test('a blank library saves the name, icon and fields that were entered', async () => {
  const context = await openEditor('Blank');

  await typeText('Library name', 'Plants');
  await pressControl(/^Icon, /);
  await pressControl('Leaf');
  await typeText('Label', 'Species');
  await pressControl('Required');
  await pressControl('Add field');
  await typeText('Label', 'Light');
  await selectOption('Type', 'Single choice');
  await pressControl('Add options');
  await typeText('New options', 'Shade');
  await pressControl('Add');
  await pressControl('Save');

  expect(await context.repository.read((tables) => tables.libraries.list())).toMatchObject([
    {
      library: { name: 'Plants', icon: 'eco' },
      fields: [
        { label: 'Species', type: 'text', required: true },
        { label: 'Light', type: 'singleChoice', required: false, options: ['Shade'] },
      ],
    },
  ]);
});

test('Save marks each invalid input', async () => {
  await openEditor('Blank');
  await typeText('Label', 'x'.repeat(41));
  await selectOption('Type', 'Multi choice');

  await pressControl('Save');

  expect(screen.getByLabelText('Library name')).toHaveProp('accessibilityHint', 'Give the library a name');
  expect(screen.getByLabelText('Label')).toHaveProp('accessibilityHint', 'Use at most 40 characters');
  expect(screen.getByText('Add at least one option')).toBeVisible();
});

test('Save expands the first invalid field', async () => {
  await openEditor('Restaurants');
  await pressControl(/^Website, /);
  await typeText('Label', 'name');
  await pressControl(/^Location, /);

  await pressControl('Save');

  expect(screen.getByLabelText('Label')).toHaveProp('accessibilityHint', 'Another field has this label');
});

test('an error disappears when its input is corrected', async () => {
  await openEditor('Blank');
  await pressControl('Save');

  await typeText('Library name', 'Plants');

  expect(screen.queryByText('Give the library a name')).toBeNull();
});

test('each non-blank line becomes an option', async () => {
  await openEditor('Blank');
  await selectOption('Type', 'Single choice');

  await pressControl('Add options');
  await typeText('New options', 'Sun\r\n\n Half shade \nShade, deep\n');
  await pressControl('Add');

  expect(listControlNames(/^Remove (?!field)/)).toEqual([
    'Remove Sun',
    'Remove Half shade',
    'Remove Shade, deep',
  ]);
});

test('a repeated option name is refused', async () => {
  await openEditor('Restaurants');
  await pressControl(/^Genre, /);

  await pressControl('Add options');
  await typeText('New options', 'Greek\nthai');
  await pressControl('Add');

  expect(screen.getByText('Two options have the same name')).toBeVisible();
});

test('the "Move up" accessibility action reorders a field', async () => {
  await openEditor('Weight log');

  fireEvent(getControl(/^Note, /), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await waitUntilIdle();

  expect(listControlNames(/^(Note|Weight), /)).toEqual(['Note, Text', 'Weight, Number · Required']);
});

describe('after a field is removed', () => {
  async function removeWeightField() {
    await openEditor('Weight log');
    await pressControl(/^Weight, /);
    await pressControl('Remove field');
  }

  test('Undo restores it at its index', async () => {
    await removeWeightField();

    await pressControl('Undo');

    expect(listControlNames(/^(Note|Weight), /)).toEqual(['Weight, Number · Required', 'Note, Text']);
  });

  test('closing the editor hides Undo', async () => {
    await removeWeightField();

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('a double tap on Save creates one library', async () => {
  const context = await openEditor('Restaurants');

  await doubleTapControl('Save');

  expect(await listLibraries(context)).toHaveLength(1);
});

test('a failed write shows an error and keeps the form', async () => {
  const context = await openEditor('Restaurants');
  await typeText('Library name', 'Lunch');
  context.platform.faults.failMatching(/INTO fields/);

  await pressControl('Save');

  expect(screen.getByText(/out of storage/)).toBeVisible();
  expect(screen.getByLabelText('Library name')).toHaveDisplayValue('Lunch');
});

test('closing a changed form asks first', async () => {
  await openEditor('Restaurants');
  await typeText('Library name', 'Lunch');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Library name')).toHaveDisplayValue('Lunch');
});

test('a template with a secret field leads to setting a password', async () => {
  await openEditor('Passwords');

  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Set password' })).toBeVisible();
});
