import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { INVALID_BACKUP_MESSAGE, InvalidBackupError } from '@/domain/backup/format';
import { getUserMessage } from '@/domain/errors';

interface RestoreFilePromptProps {
  error: Error | null;
  isBusy: boolean;
  onPick: () => void;
}

const UNREADABLE_MESSAGE = 'If it is in cloud storage, download it to this phone first.';

/** Asks for a backup file, at first and after a file that could not be used. */
export function RestoreFilePrompt({ error, isBusy, onPick }: RestoreFilePromptProps): ReactElement {
  if (!error) {
    return (
      <EmptyState
        icon={{ name: 'inventory-2', hue: 'yellow' }}
        sideIcons={[
          { name: 'smartphone', hue: 'blue' },
          { name: 'folder-open', hue: 'green' },
        ]}
        title="Choose a backup file"
        message="Its name usually starts with “fieldkeep-backup”. You will see what it holds before anything changes."
      >
        <Button label="Choose a file" icon="folder-open" isBusy={isBusy} onPress={onPick} />
      </EmptyState>
    );
  }

  const isInvalid = error instanceof InvalidBackupError;
  const cause = isInvalid ? error.reason : getUserMessage(error, UNREADABLE_MESSAGE);
  return (
    <EmptyState
      icon={{ name: 'error-outline', hue: 'orange' }}
      title={isInvalid ? INVALID_BACKUP_MESSAGE : 'The file couldn’t be read'}
      message={`${cause} Nothing on this phone has been changed.`}
    >
      <Button label="Choose another file" icon="folder-open" isBusy={isBusy} onPress={onPick} />
    </EmptyState>
  );
}
