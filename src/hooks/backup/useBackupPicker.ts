import { useEffect, useEffectEvent, useState } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { TaskCancelledError } from '@/domain/errors';
import { inspectBackup, type InspectedBackup } from '@/services/backup/inspectBackup';
import { discardBackup } from '@/services/backup/stageBackup';
import { runSystemDialog } from '@/services/locks/autoLock';

import { type Action, useAction } from '../useAction';

export interface BackupPicker {
  action: Action;
  inspectedBackup: InspectedBackup | null;
  /** Why the latest file could not be read. */
  error: Error | null;
  pickBackup: () => void;
}

/** Opens the document picker on mount, and holds the picked backup until unmount. */
export function useBackupPicker(): BackupPicker {
  const context = useServiceContext();
  const action = useAction();
  const [inspectedBackup, setInspectedBackup] = useState<InspectedBackup | null>(null);
  const [error, setError] = useState<Error | null>(null);

  const pickBackup = (): void =>
    action.run(async (control) => {
      const pickedDocument = await runSystemDialog(context, () =>
        context.platform.documentPicker.pickDocument(),
      );
      if (!pickedDocument) return;
      setError(null);
      try {
        setInspectedBackup(await inspectBackup(context, pickedDocument, control));
      } catch (inspectionError) {
        if (inspectionError instanceof TaskCancelledError || !(inspectionError instanceof Error)) {
          throw inspectionError;
        }
        setError(inspectionError);
      }
    }, 'The file picker couldn’t be opened. Try again.');

  const pickFirstBackup = useEffectEvent(pickBackup);
  useEffect(() => pickFirstBackup(), []);

  useEffect(() => {
    if (inspectedBackup) return () => void discardBackup(context, inspectedBackup.backup);
  }, [context, inspectedBackup]);

  return { action, inspectedBackup, error, pickBackup };
}
