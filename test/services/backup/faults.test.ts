import { TaskCancelledError } from '@/domain/errors';
import { createBackup } from '@/services/backup/createBackup';
import { mergeBackup } from '@/services/backup/merge';
import { restorePendingContents } from '@/services/backup/pendingContents';
import { replaceWithBackup } from '@/services/backup/replace';
import { discardBackup, stageBackup, type StagedBackup } from '@/services/backup/stageBackup';
import { verifyPassword } from '@/services/locks/passwordCheck';
import type { TaskControl } from '@/services/task';

import { DISK_FULL_ERROR } from '../../fakes/faultInjector';
import { createBackupFile, createBackupText, readStorage, restoreOnNewPhone } from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  saveTestRecord,
  type TestContext,
} from '../../support/builders';

type Operation = (context: TestContext, control?: TaskControl) => Promise<unknown>;

const CONTENTS = {
  fields: { Name: 'text', Photos: 'image' } as const,
  records: [{ Name: 'Old', Photos: ['old'] }],
};

let oldBackupText: string;
let newBackupText: string;
let lockedLibrary: { id: string; backupKey: Uint8Array<ArrayBuffer> };

beforeAll(async () => {
  const source = await createTestContext();
  const library = await createTestLibrary(source, CONTENTS);
  await createTestLibrary(source, { ...CONTENTS, password: 'abcd' });
  const oldFile = await createBackupFile(source);
  oldBackupText = JSON.stringify(oldFile);
  lockedLibrary = {
    id: oldFile.libraries[1].id,
    backupKey: await verifyPassword(source, oldFile.libraries[1], 'abcd'),
  };

  await saveTestRecord(source, library, { Name: 'New', Photos: ['new'] }, oldFile.records[0].id);
  await createTestLibrary(source, CONTENTS);
  await createTestLibrary(source, { ...CONTENTS, password: 'abcd' });
  newBackupText = await createBackupText(source);
});

function buildRestore(
  commit: (context: TestContext, backup: StagedBackup, control?: TaskControl) => Promise<unknown>,
): Operation {
  return async (context, control) => {
    const pickedDocument = context.platform.documentPicker.setDocument('backup.json', newBackupText);
    const backup = await stageBackup(context, pickedDocument, control);
    await commit(context, backup, control).finally(() => discardBackup(context, backup));
  };
}

const WRITING_OPERATIONS: [string, Operation][] = [
  ['Replace', buildRestore(replaceWithBackup)],
  ['Merge', buildRestore((context, backup, control) => mergeBackup(context, backup, [], control))],
  [
    'a first unlock',
    (context, control = {}) =>
      restorePendingContents(context, lockedLibrary.id, lockedLibrary.backupKey, control),
  ],
];

/** Returns the storage after a new launch, with each generated file name replaced by the file's contents. */
async function readStateAfterLaunch({ platform }: TestContext) {
  platform.faults.clear();
  const { rows, files } = readStorage(await createTestContext(platform));
  const text = JSON.stringify(rows).replace(
    /[\w-]+\.(jpg|chunk)/g,
    (name) => files[`document/photos-1/${name}`],
  );
  return JSON.stringify({ text, fileContents: Object.values(files).sort() });
}

async function readOldAndNewStates(operation: Operation) {
  const context = await restoreOnNewPhone(oldBackupText);
  const oldState = await readStateAfterLaunch(context);
  await operation(context);
  return { oldState, newState: await readStateAfterLaunch(context) };
}

/** Fails the call at `failingIndex`. With `failsLaterCalls`, no later call succeeds either, as after a crash. */
async function runWithFault(operation: Operation, failingIndex: number, failsLaterCalls: boolean) {
  const context = await restoreOnNewPhone(oldBackupText);
  let callCount = 0;
  context.platform.faults.intercept(({ description }) => {
    const callIndex = callCount++;
    // SQLite rolls back an open transaction by itself after a crash.
    if (description === 'ROLLBACK') return;
    if (callIndex === failingIndex || (failsLaterCalls && callIndex > failingIndex)) throw DISK_FULL_ERROR;
  });
  const isSuccess = await operation(context).then(
    () => true,
    () => false,
  );
  return { context, isSuccess, hasFaultOccurred: callCount > failingIndex };
}

describe.each(WRITING_OPERATIONS)('%s', (_name, operation) => {
  test.each([
    ['one failing call', false],
    ['a crash', true],
  ])(
    'leaves the whole old state or the whole new one after %s at any point',
    async (_fault, failsLaterCalls) => {
      const { oldState, newState } = await readOldAndNewStates(operation);
      expect(newState).not.toBe(oldState);

      for (let failingIndex = 0; ; failingIndex += 1) {
        const { context, isSuccess, hasFaultOccurred } = await runWithFault(
          operation,
          failingIndex,
          failsLaterCalls,
        );
        expect([failingIndex, await readStateAfterLaunch(context)]).toEqual([
          failingIndex,
          isSuccess ? newState : oldState,
        ]);
        if (!hasFaultOccurred) break;
      }
    },
  );

  test('leaves the old storage after a cancellation at any progress report but the last', async () => {
    const context = await restoreOnNewPhone(oldBackupText);
    const storage = readStorage(context);
    let cancellationCount = 0;

    for (; ; cancellationCount += 1) {
      const controller = new AbortController();
      let reportCount = 0;
      const onProgress = () => reportCount++ === cancellationCount && controller.abort();
      const error = await operation(context, { signal: controller.signal, onProgress }).then(
        () => null,
        (reason) => reason,
      );
      if (!error) break;
      expect(error).toBeInstanceOf(TaskCancelledError);
      expect(readStorage(context)).toEqual(storage);
    }

    expect(cancellationCount).toBeGreaterThan(3);
  });
});

test('createBackup rejects and leaves no file after a failing call at any point', async () => {
  for (let failingIndex = 0; ; failingIndex += 1) {
    const { context, isSuccess, hasFaultOccurred } = await runWithFault(createBackup, failingIndex, false);
    expect(isSuccess).toBe(!hasFaultOccurred);
    if (isSuccess) break;
    expect([...context.platform.files.contents.keys()].join()).not.toContain('cache/');
  }
});
