import type { Tables } from '@/repositories/tables';

import { commitChange } from '../access';
import type { ServiceContext } from '../context';
import { lockAllLibraries } from '../locks/lockSession';
import { assertStaged, type StagedBackup } from './stageBackup';

/** Runs a restore in one transaction, which also frees the staged backup. After a failure it is still staged. */
export function commitRestore<Result>(
  context: ServiceContext,
  backup: StagedBackup,
  operation: (tables: Tables) => Promise<Result>,
): Promise<Result> {
  return commitChange(context, null, async (tables) => {
    await assertStaged(tables, backup);
    const result = await operation(tables);
    await tables.staging.delete(backup.stagingKey);
    // Locking before the commit keeps an earlier unlock from applying to a restored library.
    lockAllLibraries(context);
    return result;
  });
}
