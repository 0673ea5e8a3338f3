import { screen } from '@testing-library/react-native';

import { launchApp, openLibrary, pressControl, typeText } from '../support/appDriver';
import { createTestContext, createTestLibrary, listRecords } from '../support/builders';

test('acceptance 7: an empty required field blocks saving and is marked', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Name: { required: true }, Note: 'text' } });
  await launchApp(context.platform);
  await openLibrary();
  await pressControl('Add entry');
  await typeText('Note', 'No name yet');

  await pressControl('Save');

  expect(screen.getByText('Name is required')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'New entry' })).toBeVisible();
  expect(await listRecords(context, library.id)).toEqual([]);
});
