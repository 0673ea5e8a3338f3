import { createInMemoryLibraryRepository } from '../fakes/sqliteConnection';

test('a rejected write rolls back', async () => {
  const repository = await createInMemoryLibraryRepository();

  const write = repository.write(async (tables) => {
    await tables.settings.update({ themePreference: 'moss' });
    throw new Error('Operation failed');
  });

  await expect(write).rejects.toThrow('Operation failed');
  expect(await repository.read((tables) => tables.settings.get())).toMatchObject({
    themePreference: 'system',
  });
});

test('a read waits for the write that was called before it', async () => {
  const repository = await createInMemoryLibraryRepository();

  void repository.write(async (tables) => {
    await tables.settings.update({ themePreference: 'moss' });
    await tables.settings.update({ themePreference: 'night' });
  });

  expect(await repository.read((tables) => tables.settings.get())).toMatchObject({
    themePreference: 'night',
  });
});
