import { type ReactElement, useEffect, useRef } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { mergeBackup, type MergeSummary } from '@/services/backup/merge';
import type { MergeGrant } from '@/services/backup/mergePasswords';
import { replaceWithBackup } from '@/services/backup/replace';
import type { StagedBackup } from '@/services/backup/stageBackup';
import type { TaskControl } from '@/services/task';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatCount, formatLibraryCount, formatList } from '@/utils/phrases';

import { type Action, useAction } from '../useAction';
import { useConfirmation } from '../useConfirmation';

const FAILURE_MESSAGE = 'The backup couldn’t be restored. Nothing has been changed, so try again.';

export type RestoreOutcome = { mode: 'merge'; summary: MergeSummary } | { mode: 'replace' };

export interface RestoreCommit {
  action: Action;
  /** Asks for confirmation first. */
  startMerge: (preview: MergeSummary) => void;
  startReplace: () => void;
  confirmationDialog: ReactElement | null;
}

function describeMerge(
  backup: StagedBackup,
  { counts, addedLibraries, skippedLibraries }: MergeSummary,
): string {
  if (addedLibraries.length === backup.counts.libraryCount) {
    return `${formatLibraryCount(addedLibraries.length)} will be added to this phone. Nothing else changes.`;
  }
  const sentences = ['Entries you have deleted since this backup was made will come back.'];
  if (counts.clearedValues > 0) {
    sentences.push(`A change of field type will clear ${formatCount(counts.clearedValues, 'value')}.`);
  }
  if (skippedLibraries.length > 0) {
    sentences.push(
      `${formatList(skippedLibraries.map(({ library }) => `“${library.name}”`))} will be skipped.`,
    );
  }
  return sentences.join(' ');
}

export function useRestoreCommit(
  backup: StagedBackup,
  grants: MergeGrant[],
  onRestored: (outcome: RestoreOutcome) => void,
): RestoreCommit {
  const context = useServiceContext();
  const action = useAction();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  // A grant can end while the confirmation is open, so the merge reads the latest ones.
  const grantsRef = useRef(grants);
  useEffect(() => {
    grantsRef.current = grants;
  }, [grants]);

  const reportOutcome = (control: TaskControl, outcome: RestoreOutcome): void => {
    // The user left or cancelled during the commit, too late to stop it, and may not see the result screen.
    if (control.signal?.aborted) showSnackbar({ text: 'The restore had already finished', tone: 'info' });
    onRestored(outcome);
  };

  return {
    action,
    confirmationDialog,
    startMerge: (preview) =>
      action.run(async (control) => {
        const request = {
          title: 'Merge this backup?',
          message: describeMerge(backup, preview),
          confirmLabel: 'Merge',
        };
        if (!(await requestConfirmation(request))) return;
        reportOutcome(control, {
          mode: 'merge',
          summary: await mergeBackup(context, backup, grantsRef.current, control),
        });
      }, FAILURE_MESSAGE),
    startReplace: () =>
      action.run(async (control) => {
        await replaceWithBackup(context, backup, control);
        reportOutcome(control, { mode: 'replace' });
      }, FAILURE_MESSAGE),
  };
}
