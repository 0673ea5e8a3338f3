import { useState } from 'react';

import { PasswordRejectedError } from '@/services/locks/passwordCheck';

import { type Action, useAction } from './useAction';
import { useLockoutMessage } from './useLockoutMessage';

export interface PasswordAttempt {
  action: Action;
  /** The message for the password input: the lockout countdown, or the latest rejection. */
  error: string | undefined;
  hasLockout: boolean;
  /** Runs an operation that verifies `password`. An empty password is not counted as a failure. */
  submit: (password: string, ...runArguments: Parameters<Action['run']>) => void;
}

/** The state of a prompt for a library's existing password. */
export function usePasswordAttempt(libraryId: string, onRejected?: () => void): PasswordAttempt {
  const action = useAction();
  const lockoutMessage = useLockoutMessage(libraryId);
  const [rejectionMessage, setRejectionMessage] = useState<string>();

  const submit: PasswordAttempt['submit'] = (password, operation, failureMessage) => {
    if (password === '') return setRejectionMessage('Enter the password');
    action.run(async (control) => {
      try {
        await operation(control);
      } catch (error) {
        if (!(error instanceof PasswordRejectedError)) throw error;
        setRejectionMessage(error.isLockout ? undefined : error.message);
        onRejected?.();
      }
    }, failureMessage);
  };

  return {
    action,
    error: lockoutMessage ?? rejectionMessage,
    hasLockout: lockoutMessage !== undefined,
    submit,
  };
}
