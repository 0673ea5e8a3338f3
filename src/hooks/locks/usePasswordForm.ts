import { type FormikErrors, useFormik } from 'formik';
import * as yup from 'yup';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { passwordSchema } from '@/domain/password';
import { usePasswordAttempt } from '@/hooks/usePasswordAttempt';
import type { PasswordMode } from '@/navigation/routes';
import { changePassword, removePassword, setPassword } from '@/services/locks/passwords';

const INITIAL_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' };

type PasswordValues = typeof INITIAL_VALUES;

interface PasswordFormCallbacks {
  onSaved: () => void;
  /** Called when the current password is wrong. */
  onRejected: () => void;
}

export interface PasswordForm {
  needsCurrentPassword: boolean;
  needsNewPassword: boolean;
  values: PasswordValues;
  errors: FormikErrors<PasswordValues>;
  isSaving: boolean;
  hasLockout: boolean;
  createChangeHandler: (name: keyof PasswordValues) => (text: string) => void;
  submitForm: () => void;
}

const newPasswordSchema = yup.object({
  newPassword: passwordSchema,
  repeatedPassword: yup.string().test(
    'match',
    ({ value }) => (value ? 'The two passwords are different' : 'Type the new password again'),
    (text, { resolve }) => text === resolve(yup.ref('newPassword')),
  ),
});

/** The form that sets, changes or removes the open library's password. */
export function usePasswordForm(
  mode: PasswordMode,
  { onSaved, onRejected }: PasswordFormCallbacks,
): PasswordForm {
  const context = useServiceContext();
  const libraryId = useLibrary().library.id;
  const needsCurrentPassword = mode === 'change' || mode === 'remove';
  const needsNewPassword = mode !== 'remove';
  const attempt = usePasswordAttempt(libraryId, onRejected);

  const savePassword = async ({ currentPassword, newPassword }: PasswordValues): Promise<void> => {
    if (mode === 'remove') await removePassword(context, libraryId, currentPassword);
    else if (mode === 'change') await changePassword(context, libraryId, currentPassword, newPassword);
    else await setPassword(context, libraryId, newPassword);
    onSaved();
  };

  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: needsNewPassword ? newPasswordSchema : undefined,
    onSubmit: (values) =>
      attempt.submit(
        needsCurrentPassword ? values.currentPassword : values.newPassword,
        () => savePassword(values),
        'That couldn’t be saved, so the lock is unchanged. Try again.',
      ),
  });

  return {
    needsCurrentPassword,
    needsNewPassword,
    values: form.values,
    errors: { ...(form.submitCount > 0 && form.errors), currentPassword: attempt.error },
    isSaving: attempt.action.isPending,
    hasLockout: needsCurrentPassword && attempt.hasLockout,
    createChangeHandler: (name) => form.handleChange(name),
    submitForm: () => void form.submitForm(),
  };
}
