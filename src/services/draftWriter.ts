import type { EditorDraft } from '@/domain/recordDraft';
import type { Unsubscribe } from '@/platform/system';

import type { ServiceContext } from './context';
import { saveDraft } from './drafts';

export const DRAFT_WRITE_DELAY_MS = 500;

export interface DraftWriter {
  /** Saves the latest draft within `DRAFT_WRITE_DELAY_MS`, also during continuous typing. */
  schedule: (buildDraft: () => EditorDraft) => void;
  /** Saves a scheduled draft now. */
  flush: () => void;
  /** Runs an operation that deletes the stored draft. Nothing is written during it, nor after it succeeds. */
  closeWith: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

/** `onError` receives the first failure of each series of failed writes. */
export function createDraftWriter(context: ServiceContext, onError: (error: unknown) => void): DraftWriter {
  let buildLatestDraft: (() => EditorDraft) | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let isWritePending = false;
  let isClosed = false;
  let hasLastWriteFailed = false;

  async function writeDraft(buildDraft: () => EditorDraft): Promise<void> {
    try {
      await saveDraft(context, buildDraft());
      hasLastWriteFailed = false;
    } catch (error) {
      // The next flush retries.
      isWritePending = true;
      if (!hasLastWriteFailed) onError(error);
      hasLastWriteFailed = true;
    }
  }

  function flush(): void {
    cancelTimer?.();
    cancelTimer = null;
    if (isClosed || !isWritePending || !buildLatestDraft) return;
    isWritePending = false;
    void writeDraft(buildLatestDraft);
  }

  return {
    flush,
    schedule(buildDraft) {
      buildLatestDraft = buildDraft;
      isWritePending = true;
      cancelTimer ??= context.platform.clock.startTimer(flush, DRAFT_WRITE_DELAY_MS);
    },
    async closeWith(operation) {
      isClosed = true;
      try {
        return await operation();
      } catch (error) {
        isClosed = false;
        flush();
        throw error;
      }
    },
  };
}
