import { TaskCancelledError } from '@/domain/errors';
import { deleteRecords } from '@/services/deletedRecords';
import { lockLibrary, startUnlockSession } from '@/services/locks/lockSession';
import { searchLibraries } from '@/services/search';

import { createTestContext, createTestLibrary, listRecords } from '../support/builders';

test('groups matches by library, and omits a library without any', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { name: 'Food', records: [{ Name: 'Apple' }, { Name: 'Pineapple' }] });
  await createTestLibrary(context, { name: 'Tools', records: [{ Name: 'Saw' }] });
  await createTestLibrary(context, { name: 'Trees', records: [{ Name: 'Crab apple' }] });

  const { groups } = await searchLibraries(context, 'apple');

  expect(groups).toMatchObject([
    { library: { name: 'Food' }, matchCount: 2 },
    { library: { name: 'Trees' }, matchCount: 1 },
  ]);
});

test('a group holds its three newest matches', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { records: [1, 2, 3, 4].map((number) => ({ Name: `Note ${number}` })) });

  const { groups } = await searchLibraries(context, 'note');

  expect(groups[0]?.records.flatMap(({ values }) => Object.values(values))).toEqual([
    'Note 4',
    'Note 3',
    'Note 2',
  ]);
});

test('every word must match', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { records: [{ Name: 'Green apple' }, { Name: 'Green tea' }] });

  expect((await searchLibraries(context, 'apple green')).groups).toMatchObject([{ matchCount: 1 }]);
});

test('a deleted record is not found', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: [{ Name: 'Apple' }] });
  const records = await listRecords(context, library.id);
  await deleteRecords(
    context,
    library.id,
    records.map(({ key }) => key),
  );

  expect((await searchLibraries(context, 'apple')).groups).toEqual([]);
});

test('blank text matches nothing', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { records: [{ Name: 'Apple' }] });

  expect((await searchLibraries(context, '  ')).groups).toEqual([]);
});

test('a secret is not searched', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { fields: { Code: 'secret' }, records: [{ Code: 'apple' }] });

  expect((await searchLibraries(context, 'apple')).groups).toEqual([]);
});

test('the records of a locked library are not queried', async () => {
  const context = await createTestContext();
  await createTestLibrary(context, { records: [{ Name: 'Apple' }], password: 'abcd' });
  context.platform.faults.failMatching(/FROM records/);

  expect((await searchLibraries(context, 'apple')).groups).toEqual([]);
});

test('a library that relocks during the search gives no group', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: [{ Name: 'Apple' }], password: 'abcd' });
  startUnlockSession(context, library.id);
  context.platform.faults.intercept(({ description }) => {
    if (description.includes('search_text')) lockLibrary(context, library.id);
  });

  expect((await searchLibraries(context, 'apple')).groups).toEqual([]);
});

test('a cancelled search stops before the next batch of libraries', async () => {
  const context = await createTestContext();
  for (let index = 0; index < 60; index += 1) await createTestLibrary(context);
  const controller = new AbortController();
  context.platform.faults.intercept(({ description }) => {
    if (description.includes('search_text')) controller.abort();
  });

  const search = searchLibraries(context, 'apple', { signal: controller.signal });

  await expect(search).rejects.toThrow(TaskCancelledError);
});

test('finds a match in each of 1,000 libraries', async () => {
  const context = await createTestContext();
  for (let index = 0; index < 1000; index += 1)
    await createTestLibrary(context, { records: [{ Name: 'Apple' }] });

  expect((await searchLibraries(context, 'apple')).groups).toHaveLength(1000);
});
