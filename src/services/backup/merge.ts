import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';
import { hasPassword } from '../locks/lockSession';
import { createProgressCounter, type ProgressCounter, type TaskControl } from '../task';
import { applyLibraryMerge } from './applyMerge';
import { commitRestore } from './commitRestore';
import { insertStagedLibrary } from './insertLibrary';
import type { MergeGrant, PasswordRequest } from './mergePasswords';
import { createMergeCounts, type MergeCounts, planLibraryMerge, type SkipReason } from './mergePlan';
import { assertStaged, type StagedBackup } from './stageBackup';
import { countStagedRecords, type StagedLibrary } from './stagedRecords';

export interface MergeSummary {
  counts: MergeCounts;
  addedLibraries: Library[];
  skippedLibraries: { library: Library; reason: SkipReason }[];
  /** One for each library that is skipped for lack of a password. */
  passwordRequests: PasswordRequest[];
  /** Libraries without a password that take the file's. */
  newlyLockedLibraries: Library[];
  /** Libraries in which a secret field takes another type. */
  revealingLibraries: Library[];
}

/** A preview and a merge take the same steps, so that the preview's counts are the merge's. */
interface MergeRun {
  context: ServiceContext;
  tables: Tables;
  isDryRun: boolean;
  summary: MergeSummary;
  addProgress: ProgressCounter;
}

function findGrant(grants: readonly MergeGrant[], { id, lockHash }: Library): MergeGrant | undefined {
  return grants.find((grant) => grant.stagedLibrary.library.id === id && grant.phoneLockHash === lockHash);
}

async function addLibrary(run: MergeRun, file: StagedLibrary): Promise<SkipReason | null> {
  const { tables, summary, addProgress } = run;
  if (await tables.staging.hasOwnerConflict(file)) return 'ownerConflict';
  summary.addedLibraries.push(file.library);
  summary.counts.added += file.recordCount;
  await addProgress(file.recordCount);
  if (!run.isDryRun)
    await insertStagedLibrary(tables, file, await tables.libraries.getNextSortOrder(), addProgress);
  return null;
}

async function mergeSharedLibrary(
  { context, tables, isDryRun, summary, addProgress }: MergeRun,
  phone: StoredLibrary,
  stagedLibrary: StagedLibrary,
  grant: MergeGrant | undefined,
): Promise<SkipReason | null> {
  if (!grant && (hasPassword(phone.library) || hasPassword(stagedLibrary.library))) {
    summary.passwordRequests.push({ phoneLibrary: phone.library, stagedLibrary });
    return 'password';
  }
  const file = grant?.stagedLibrary ?? stagedLibrary;
  if (await tables.staging.hasOwnerConflict(file)) return 'ownerConflict';

  const merge = { tables, phone, file, locale: context.platform.locale, addProgress };
  const plan = await planLibraryMerge(merge);
  if (typeof plan === 'string') return plan;
  for (const name of Object.keys(plan.counts) as (keyof MergeCounts)[])
    summary.counts[name] += plan.counts[name];
  if (plan.revealsSecrets) summary.revealingLibraries.push(phone.library);
  const adoptedKey = hasPassword(phone.library) ? undefined : grant?.fileKey;
  if (adoptedKey) summary.newlyLockedLibraries.push(phone.library);
  if (isDryRun) return null;

  await applyLibraryMerge(merge, plan.fields);
  if (adoptedKey) await tables.backupKeys.save(phone.library.id, context.platform.base64.encode(adoptedKey));
  return null;
}

async function runMerge(
  { context, tables, isDryRun }: Pick<MergeRun, 'context' | 'tables' | 'isDryRun'>,
  backup: StagedBackup,
  grants: readonly MergeGrant[],
  control: TaskControl,
): Promise<MergeSummary> {
  const recordCount = countStagedRecords([
    ...backup.libraries,
    ...grants.filter((grant) => grant.fileKey).map((grant) => grant.stagedLibrary),
  ]);
  // A merge visits each record twice: to plan, and to write.
  const totalWork = recordCount * (isDryRun ? 1 : 2) + backup.libraries.length;
  const addProgress = createProgressCounter(context, control, totalWork);
  const summary: MergeSummary = {
    counts: createMergeCounts(),
    addedLibraries: [],
    skippedLibraries: [],
    passwordRequests: [],
    newlyLockedLibraries: [],
    revealingLibraries: [],
  };
  const run = { context, tables, isDryRun, summary, addProgress };

  await addProgress(0);
  for (const file of backup.libraries) {
    const phone = await tables.libraries.get(file.library.id);
    const reason = phone
      ? await mergeSharedLibrary(run, phone, file, findGrant(grants, phone.library))
      : await addLibrary(run, file);
    if (reason) summary.skippedLibraries.push({ library: (phone ?? file).library, reason });
    await addProgress(1);
  }
  return summary;
}

/** Returns what `mergeBackup` would do. It reads a protected library only with its grant. */
export function previewMerge(
  context: ServiceContext,
  backup: StagedBackup,
  grants: readonly MergeGrant[] = [],
  control: TaskControl = {},
): Promise<MergeSummary> {
  return context.repository.read(async (tables) => {
    await assertStaged(tables, backup);
    return runMerge({ context, tables, isDryRun: true }, backup, grants, control);
  });
}

/** Merges `backup` in one transaction. A library on both sides with a lock on either needs one of `grants`. */
export function mergeBackup(
  context: ServiceContext,
  backup: StagedBackup,
  grants: readonly MergeGrant[] = [],
  control: TaskControl = {},
): Promise<MergeSummary> {
  return commitRestore(context, backup, (tables) =>
    runMerge({ context, tables, isDryRun: false }, backup, grants, control),
  );
}
