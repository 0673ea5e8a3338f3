import { screen, within } from '@testing-library/react-native';

import {
  launchApp,
  listControlNames,
  openLibrary,
  pickDate,
  pressControl,
  selectOption,
  typeText,
} from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';
import { listGraphPoints } from '../support/graphDriver';

async function createBlankWeightLibrary() {
  await pressControl('New library');
  await pressControl('Blank');
  await typeText('Library name', 'Weight');
  await typeText('Label', 'Date');
  await selectOption('Type', 'Date');
  await pressControl('Add field');
  await typeText('Label', 'Weight');
  await selectOption('Type', 'Number');
  await pressControl('Save');
}

async function addWeight(day: string, weightText: string) {
  await pressControl('Add entry');
  await pickDate('Date', day);
  await typeText('Weight', weightText);
  await pressControl('Save');
}

test('acceptance 3: Graph plots three records of a blank library in date order', async () => {
  await launchApp();
  await createBlankWeightLibrary();
  await addWeight('2026-03-10', '78');
  await addWeight('2026-03-01', '80');
  await addWeight('2026-03-05', '76.5');

  await pressControl('Graph');

  const points = listGraphPoints();
  const indexesFromLeft = [...points.keys()].sort((first, second) => points[first]!.x - points[second]!.x);
  const indexesFromTop = [...points.keys()].sort((first, second) => points[first]!.y - points[second]!.y);
  expect(indexesFromLeft).toEqual([0, 1, 2]);
  // In date order the weights are 80, 76.5 and 78.
  expect(indexesFromTop).toEqual([0, 2, 1]);
});

test('acceptance 4: with one record, Graph asks for at least two', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, {
    fields: { Date: 'date', Weight: 'number' },
    records: [{ Date: '2026-03-01', Weight: 80 }],
  });
  await launchApp(context.platform);
  await openLibrary();

  await pressControl('Graph');

  expect(screen.getByText('Add at least two dated entries to draw a graph')).toBeVisible();
  expect(listGraphPoints()).toEqual([]);
});

test('acceptance 10: Calendar has dots on the three days with records, and lists a tapped day', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, {
    fields: { Name: 'text', Date: 'date' },
    records: [
      { Name: 'Visit dentist', Date: '2026-03-02' },
      { Name: 'Visit market', Date: '2026-03-12' },
      { Name: 'Visit museum', Date: '2026-03-12' },
      { Name: 'Visit garage', Date: '2026-03-31' },
    ],
  });
  await launchApp(context.platform);
  await openLibrary();

  await pressControl('Calendar');
  const daysWithDots = screen
    .getAllByRole('radio')
    .filter((cell) => within(cell).queryAllByTestId('calendar-dot').length > 0);
  expect(daysWithDots.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Monday 2 March, 1 entry',
    'Thursday 12 March, 2 entries',
    'Tuesday 31 March, 1 entry',
  ]);

  await pressControl('Thursday 12 March, 2 entries');
  expect(listControlNames(/^Visit /).sort()).toEqual(['Visit market', 'Visit museum']);
});
