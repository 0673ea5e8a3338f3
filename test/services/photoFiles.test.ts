import { deleteLibrary } from '@/services/libraries';
import { deletePhotoFiles } from '@/services/photoFiles';

import { createTestContext, createTestLibrary } from '../support/builders';

test('deletePhotoFiles yields to the event loop between slow deletions', async () => {
  const context = await createTestContext();
  const { clock, faults } = context.platform;
  faults.intercept(() => clock.advance(100));
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');

  await deletePhotoFiles(context, ['first.jpg', 'second.jpg']);

  expect(yieldToEventLoop).toHaveBeenCalledTimes(1);
});

test('a change is emitted before its released photos are deleted', async () => {
  const context = await createTestContext();
  const { id } = await createTestLibrary(context, {
    fields: { Photos: 'image' },
    records: [{ Photos: ['photo'] }],
  });
  const events: string[] = [];
  context.changes.subscribe(() => events.push('change'));
  context.platform.faults.intercept(({ description }) => {
    if (description.startsWith('delete ')) events.push('deletion');
  });

  await deleteLibrary(context, id);

  expect(events).toEqual(['change', 'deletion']);
});
