import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databaseDriver } from '@/platform/device/database';

import { createFile, deleteAppFiles } from './deviceTestSupport';

// Both platforms report a path without a scheme.
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

const DATABASE_NAME = 'records.db';
const DATABASE_URI = `file://${defaultDatabaseDirectory}/${DATABASE_NAME}`;
const KEY_HEX = '0f'.repeat(32);

/** Like SQLite, opening creates the file, and an unknown pragma succeeds without a row. */
function mockNativeDatabase({ hasSqlCipher }: { hasSqlCipher: boolean }) {
  const statements: string[] = [];
  const database = {
    execAsync: async (sql: string) => void statements.push(sql),
    getFirstAsync: async (sql: string) => {
      statements.push(sql);
      return hasSqlCipher ? { cipher_version: '4.7.0 community' } : null;
    },
    closeAsync: jest.fn(async () => undefined),
  };
  (openDatabaseAsync as jest.Mock).mockImplementation(async () => {
    if (!new File(DATABASE_URI).exists) createFile(DATABASE_URI, '');
    return database;
  });
  jest.mocked(deleteDatabaseAsync).mockImplementation(async () => new File(DATABASE_URI).delete());
  return { statements, database };
}

afterEach(deleteAppFiles);

test('applies the raw key as the first statement', async () => {
  const { statements } = mockNativeDatabase({ hasSqlCipher: true });

  await databaseDriver.open(DATABASE_NAME, KEY_HEX);

  expect(statements[0]).toBe(`PRAGMA key = "x'${KEY_HEX}'"`);
});

test('sets the page size of stored databases directly after the key', async () => {
  const { statements } = mockNativeDatabase({ hasSqlCipher: true });

  await databaseDriver.open(DATABASE_NAME, KEY_HEX);

  expect(statements[1]).toBe('PRAGMA cipher_page_size = 8192');
});

test('opens a connection that no other caller shares', async () => {
  mockNativeDatabase({ hasSqlCipher: true });

  await databaseDriver.open(DATABASE_NAME, KEY_HEX);

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(DATABASE_NAME, { useNewConnection: true });
});

test('rejects a key that is not 64 hex digits', async () => {
  mockNativeDatabase({ hasSqlCipher: true });

  await expect(databaseDriver.open(DATABASE_NAME, 'passphrase')).rejects.toThrow('Invalid keyHex');
});

test('finds a database in the directory of expo-sqlite', async () => {
  createFile(DATABASE_URI);

  expect(await databaseDriver.exists(DATABASE_NAME)).toBe(true);
});

test('does not find a database that was never opened', async () => {
  expect(await databaseDriver.exists(DATABASE_NAME)).toBe(false);
});

describe('without SQLCipher', () => {
  const expectOpenToFail = () =>
    expect(databaseDriver.open(DATABASE_NAME, KEY_HEX)).rejects.toThrow('SQLCipher is missing');

  test('closes the connection', async () => {
    const { database } = mockNativeDatabase({ hasSqlCipher: false });

    await expectOpenToFail();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });

  test('deletes the file that opening created', async () => {
    mockNativeDatabase({ hasSqlCipher: false });

    await expectOpenToFail();

    expect(new File(DATABASE_URI).exists).toBe(false);
  });

  test('keeps an existing database', async () => {
    mockNativeDatabase({ hasSqlCipher: false });
    const file = createFile(DATABASE_URI, 'ciphertext');

    await expectOpenToFail();

    expect(await file.text()).toBe('ciphertext');
  });
});
