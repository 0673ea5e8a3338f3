import { screen } from '@testing-library/react-native';

import { getControl, launchApp, listControlNames, pressControl } from '../support/appDriver';

test('acceptance 1: a fresh install shows no libraries and a "New library" button', async () => {
  await launchApp();

  expect(screen.getByText('Create your first library')).toBeVisible();
  expect(listControlNames(/, (\d+ entr|Locked)/)).toEqual([]);
  expect(getControl('New library')).toBeVisible();
});

test('acceptance 2: the restaurant template prefills five fields and saves as an empty library', async () => {
  await launchApp();

  await pressControl('New library');
  await pressControl('Restaurants');
  expect(listControlNames(/^(?!Icon).+, /)).toEqual([
    'Name, Text · Required',
    'Location, Text',
    'Genre, Single choice',
    'Website, URL',
    'Rating, Rating',
  ]);

  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Restaurants' })).toBeVisible();
  expect(screen.getByText('No entries yet')).toBeVisible();
});
