import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { PasswordField } from '@/components/ui/PasswordField';
import { useServiceContext } from '@/contexts/ServicesContext';
import { usePasswordAttempt } from '@/hooks/usePasswordAttempt';
import {
  addMergePassword,
  getMissingPasswordSide,
  type PasswordRequest,
} from '@/services/backup/mergePasswords';

interface MergePasswordDialogProps {
  request: PasswordRequest;
  /** Called once the dialog has left the screen, with the key of one more password, or null after Cancel. */
  onResult: (request: PasswordRequest | null) => void;
}

/** Asks for the next password that `request` lacks. */
export function MergePasswordDialog({ request, onResult }: MergePasswordDialogProps): ReactElement {
  const context = useServiceContext();
  const [password, setPassword] = useState('');
  const [result, setResult] = useState<PasswordRequest | null>();
  const attempt = usePasswordAttempt(request.phoneLibrary.id, () => setPassword(''));
  const isPhonePassword = getMissingPasswordSide(request) === 'phone';

  const submitPassword = (): void =>
    attempt.submit(
      password,
      async () => setResult(await addMergePassword(context, request, password)),
      'The password couldn’t be checked. Try again.',
    );

  return (
    <Dialog
      title={`Include “${request.phoneLibrary.name}”`}
      isVisible={result === undefined}
      onClose={() => setResult(null)}
      onClosed={() => onResult(result ?? null)}
      actions={
        <>
          <Button
            label="Continue"
            isBusy={attempt.action.isPending}
            isDisabled={attempt.hasLockout}
            onPress={submitPassword}
          />
          <Button label="Cancel" variant="secondary" onPress={() => setResult(null)} />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        {isPhonePassword
          ? 'Enter the password that this library has on this phone.'
          : 'Enter the password that this library had when the backup was made.'}
      </AppText>
      <PasswordField
        autoFocus
        label={isPhonePassword ? 'Password' : 'Password in the backup'}
        enterKeyHint="go"
        submitBehavior="submit"
        value={password}
        error={attempt.error}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </Dialog>
  );
}
