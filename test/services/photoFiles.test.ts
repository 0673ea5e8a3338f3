import { deletePhotoFiles } from '@/services/photoFiles';

import { createTestContext } from '../support/builders';

test('deletePhotoFiles yields to the event loop between slow deletions', async () => {
  const context = await createTestContext();
  const { clock, faults } = context.platform;
  faults.intercept(() => clock.advance(100));
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');

  await deletePhotoFiles(context, ['first.jpg', 'second.jpg']);

  expect(yieldToEventLoop).toHaveBeenCalledTimes(1);
});
