import { screen } from '@testing-library/react-native';

import { DEFAULT_VIEW_STATE } from '@/domain/viewState';
import { saveViewState } from '@/services/viewStates';

import type { FakePlatform } from '../fakes/fakePlatform';
import {
  doubleTapControl,
  launchApp,
  openLibrary,
  openLibrarySettings,
  pressControl,
} from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';

/** Opens the export of two records, of which the stored filter matches "Bank". */
async function openExport() {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Name: 'text', Code: 'secret' },
    records: [{ Name: 'Bank', Code: '1234' }, { Name: 'Mail' }],
  });
  const filters = [{ fieldId: library.getField('Name').id, op: 'contains', value: 'bank' } as const];
  await saveViewState(context, library.id, { ...DEFAULT_VIEW_STATE, filters });
  await launchApp(context.platform);
  await openLibrary();
  await openLibrarySettings();
  await pressControl('Export as CSV');
  return context.platform;
}

function listSentFiles({ effects }: FakePlatform) {
  return effects.sharedFiles.map(({ bytes, ...file }) => ({ ...file, text: Buffer.from(bytes).toString() }));
}

test('a double tap on Share sends the whole library once, without secrets', async () => {
  const platform = await openExport();

  await doubleTapControl('Share');

  expect(listSentFiles(platform)).toEqual([
    {
      name: 'Items 2026-03-15.csv',
      mimeType: 'text/csv',
      destination: 'shareSheet',
      text: '\ufeffName\r\nBank\r\nMail\r\n',
    },
  ]);
});

test.each([
  ['Current filter', '\ufeffName\r\nBank\r\n'],
  ['Include secrets', '\ufeffName,Code\r\nBank,1234\r\nMail,\r\n'],
])('"%s" applies to the file', async (optionName, text) => {
  const platform = await openExport();
  await pressControl(optionName);

  await pressControl('Share');

  expect(listSentFiles(platform)).toMatchObject([{ text }]);
});

test('"Save to a folder" writes the file to a directory', async () => {
  const platform = await openExport();

  await pressControl('Save to a folder');

  expect(listSentFiles(platform)).toMatchObject([{ destination: 'directory' }]);
});

test('a full disk displays an error', async () => {
  const platform = await openExport();
  platform.faults.failMatching(/^write /);

  await pressControl('Share');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});
