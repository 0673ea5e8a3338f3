import { type ReactElement, useState } from 'react';

import { RestoreFilePrompt } from '@/components/backup/RestoreFilePrompt';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { RestoreResult } from '@/components/backup/RestoreResult';
import { Header } from '@/components/ui/Header';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Screen } from '@/components/ui/Screen';
import { useBackupPicker } from '@/hooks/backup/useBackupPicker';
import type { RestoreOutcome } from '@/hooks/backup/useRestoreCommit';
import type { ScreenProps } from '@/navigation/routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { action, inspectedBackup, error, pickBackup } = useBackupPicker();
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);

  if (inspectedBackup && outcome) {
    return (
      <RestoreResult backup={inspectedBackup.backup} outcome={outcome} onDone={() => navigation.popToTop()} />
    );
  }
  if (inspectedBackup) return <RestorePreview inspectedBackup={inspectedBackup} onRestored={setOutcome} />;
  return (
    <Screen
      header={<Header title="Restore" />}
      overlay={<ProgressOverlay title="Checking the backup" action={action} />}
    >
      <RestoreFilePrompt error={error} isBusy={action.isPending} onPick={pickBackup} />
    </Screen>
  );
}
