import { screen, within } from '@testing-library/react-native';

import { launchApp, listControlNames, openLibrary, pressControl } from '../support/appDriver';
import { createTestContext, createTestLibrary } from '../support/builders';
import { listGraphPoints } from '../support/graphDriver';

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
