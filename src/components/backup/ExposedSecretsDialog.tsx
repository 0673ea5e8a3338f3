import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { Library } from '@/types/library';
import { formatList } from '@/utils/phrases';

export type SecretsChoice = 'setPassword' | 'backUp' | 'cancel';

interface ExposedSecretsDialogProps {
  /** Setting a password applies to the first one. */
  libraries: Library[];
  /** Called once the dialog has left the screen. */
  onResult: (choice: SecretsChoice) => void;
}

export function ExposedSecretsDialog({ libraries, onResult }: ExposedSecretsDialogProps): ReactElement {
  const [choice, setChoice] = useState<SecretsChoice | null>(null);
  const names = libraries.map((library) => `“${library.name}”`);
  const isSingle = libraries.length === 1;
  return (
    <Dialog
      title="Protect your secrets first?"
      isVisible={choice === null}
      onClose={() => setChoice('cancel')}
      onClosed={() => onResult(choice ?? 'cancel')}
      actions={
        <>
          <Button
            label={isSingle ? 'Set a password' : `Set a password for ${names[0] ?? ''}`}
            onPress={() => setChoice('setPassword')}
          />
          <Button label="Back up anyway" variant="secondary" onPress={() => setChoice('backUp')} />
          <Button label="Cancel" variant="text" isCompact onPress={() => setChoice('cancel')} />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        {`${formatList(names, 3)} ${isSingle ? 'holds secrets but has' : 'hold secrets but have'} no password. Anyone who gets the backup file could read them.`}
      </AppText>
    </Dialog>
  );
}
