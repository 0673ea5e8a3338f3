import type { PickedDocument } from '@/platform/pickers';

import type { ServiceContext } from '../context';
import { getPhaseControl, reportProgress, type TaskControl } from '../task';
import { type MergeSummary, previewMerge } from './merge';
import { previewReplace, type ReplacePreview } from './replace';
import { discardBackup, stageBackup, type StagedBackup } from './stageBackup';

const STAGING_PROGRESS_SHARE = 0.85;

export interface InspectedBackup {
  backup: StagedBackup;
  /** Without any password. */
  mergePreview: MergeSummary;
  replacePreview: ReplacePreview;
}

/** Stages a picked document, and previews both ways to restore it. After a failure nothing stays staged. */
export async function inspectBackup(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  control: TaskControl,
): Promise<InspectedBackup> {
  const backup = await stageBackup(
    context,
    pickedDocument,
    getPhaseControl(control, 0, STAGING_PROGRESS_SHARE),
  );
  try {
    const mergePreview = await previewMerge(
      context,
      backup,
      [],
      getPhaseControl(control, STAGING_PROGRESS_SHARE, 1),
    );
    const replacePreview = await previewReplace(context, backup);
    reportProgress(control, 1, 1);
    return { backup, mergePreview, replacePreview };
  } catch (error) {
    await discardBackup(context, backup);
    throw error;
  }
}
