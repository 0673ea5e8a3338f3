import { getLibrary, renameLibrary } from '@/services/libraries';

import { createTestContext, createTestLibrary } from '../support/builders';

async function createCachedLibrary() {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { name: 'Plants' });
  await getLibrary(context, library.id);
  return { context, library };
}

test('reads the same library again without a database call', async () => {
  const { context, library } = await createCachedLibrary();
  const statements: string[] = [];
  context.platform.faults.intercept(({ description }) => void statements.push(description));

  await getLibrary(context, library.id);

  expect(statements).toEqual([]);
});

test('reads the committed library after a write', async () => {
  const { context, library } = await createCachedLibrary();

  await renameLibrary(context, library.id, 'Seeds');

  expect((await getLibrary(context, library.id)).name).toBe('Seeds');
});

test('reads the unchanged library after a rollback', async () => {
  const { context, library } = await createCachedLibrary();

  const write = context.repository.write(async ({ libraries }) => {
    await libraries.update({ ...library.library, name: 'Seeds' });
    await libraries.get(library.id);
    throw new Error('Injected failure');
  });
  await expect(write).rejects.toThrow('Injected failure');

  expect((await getLibrary(context, library.id)).name).toBe('Plants');
});
