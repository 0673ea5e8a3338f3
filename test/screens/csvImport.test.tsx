import { screen } from '@testing-library/react-native';

import { listLibraries } from '@/services/libraries';

import {
  doubleTapControl,
  enterPassword,
  getControl,
  getRenderedText,
  launchApp,
  openLibrary,
  openLibrarySettings,
  pressControl,
  sendToBackgroundAndReturn,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createTestContext, createTestLibrary, type TestContext } from '../support/builders';
import { buildWideCsv, listImportedValues } from '../support/csvFiles';

async function chooseFile(context: TestContext, contents: string | Uint8Array<ArrayBuffer>) {
  context.platform.documentPicker.setDocument('weight-log.csv', contents);
  await pressControl('Import from CSV');
  await pressControl('Choose a file');
}

async function previewNewLibrary(contents: Parameters<typeof chooseFile>[1]) {
  const context = await createTestContext();
  await launchApp(context.platform);
  await pressControl('New library');
  await chooseFile(context, contents);
  return context;
}

async function previewExistingLibrary(contents: string, options: Parameters<typeof createTestLibrary>[1]) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, options);
  await launchApp(context.platform);
  await openLibrary('Items', options?.password);
  await openLibrarySettings();
  await chooseFile(context, contents);
  return { context, library };
}

async function listNewLibraryValues(context: TestContext) {
  const [summary] = await listLibraries(context);
  return listImportedValues(context, summary!.library.id);
}

test('importing a weight log opens its graph', async () => {
  await previewNewLibrary('Date;Weight\n13.03.2026;93,5\n14.03.2026;93,1\n15.03.2026;92,8');

  await pressControl('Import 3 entries');

  expect(screen.getByLabelText(/^Line graph of Weight.*3 points/)).toBeOnTheScreen();
});

test('a double tap on Import creates one library with the typed name', async () => {
  const context = await previewNewLibrary('Name\nBox');
  await typeText('Library name', 'Attic');

  await doubleTapControl('Import 1 entry');

  expect(await listLibraries(context)).toMatchObject([{ library: { name: 'Attic' }, recordCount: 1 }]);
});

test('answering the date question imports the column as dates', async () => {
  const context = await previewNewLibrary('Day\n03/04/2026');

  await pressControl('3 April');
  await pressControl('Import 1 entry');

  expect(await listNewLibraryValues(context)).toEqual([{ Day: '2026-04-03' }]);
});

test('the preview and the header row sheet mask secrets', async () => {
  await previewNewLibrary('Name,Password\nBank,hunter2');

  await pressControl('Header row, Line 1');

  expect(getRenderedText()).not.toContain('hunter2');
});

test('importing secrets leads to setting a password', async () => {
  await previewNewLibrary('Name,Password\nBank,hunter2');

  await pressControl('Import 1 entry');

  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
});

test('a changed type lists the values that do not fit before importing', async () => {
  await previewNewLibrary('Name,Day\nLeap,2025-02-29');
  await pressControl('Type of Day, Text');
  await pressControl('Date');

  await pressControl('Review 1 problem');

  expect(screen.getByText('Day: “2025-02-29” isn’t a date')).toBeOnTheScreen();
});

test('unticking the column over the field limit enables the import', async () => {
  await previewNewLibrary(buildWideCsv(51));
  expect(getControl('Import')).toBeDisabled();

  await pressControl('C7');

  expect(getControl('Import 1 entry')).toBeEnabled();
});

test('a file that is not UTF-8 displays how to save it', async () => {
  await previewNewLibrary(new Uint8Array([0x43, 0xe9, 0x0a]));

  expect(screen.getByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

test('an existing library receives a reassigned column without its duplicates', async () => {
  const { context, library } = await previewExistingLibrary('Item\nBox\nBag', { records: [{ Name: 'Box' }] });
  await pressControl('Field for Item, No field');
  await pressControl('Name');

  await pressControl('Import 1 entry');

  expect(await listImportedValues(context, library.id)).toEqual([{ Name: 'Box' }, { Name: 'Bag' }]);
});

test('a relock during an import rolls it back', async () => {
  const { context } = await previewExistingLibrary('Name\nBox', { password: 'abcd' });
  let resumeInsert = () => {};
  context.platform.faults.intercept(({ description }) =>
    description.includes('INSERT INTO records')
      ? new Promise((resolve) => (resumeInsert = resolve))
      : undefined,
  );
  await pressControl('Import 1 entry');

  await sendToBackgroundAndReturn(context.platform);
  resumeInsert();
  await waitUntilIdle();

  await enterPassword('abcd');
  await pressControl('Back');
  await pressControl('Back');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});
