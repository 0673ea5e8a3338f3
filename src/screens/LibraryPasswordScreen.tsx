import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { PasswordStrengthMeter } from '@/components/locks/PasswordStrengthMeter';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { LibraryTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useLibrary } from '@/contexts/LibraryContext';
import { usePasswordForm } from '@/hooks/locks/usePasswordForm';
import type { PasswordMode, ScreenProps } from '@/navigation/routes';
import { showSnackbar } from '@/stores/snackbarStore';

const SET_TEXTS = {
  title: 'Set password',
  subtitle: 'It will lock when you leave the app, and 5 minutes after you unlock it.',
  successMessage: 'Password set',
};

const MODE_TEXTS: Record<PasswordMode, typeof SET_TEXTS> = {
  set: SET_TEXTS,
  suggest: { ...SET_TEXTS, subtitle: 'It holds secrets. A password keeps them private here and in backups.' },
  change: {
    title: 'Change password',
    subtitle: 'The new password applies at once.',
    successMessage: 'Password changed',
  },
  remove: {
    title: 'Remove password',
    subtitle: 'Anyone with this phone, or with a new backup, will be able to read it.',
    successMessage: 'Password removed',
  },
};

export function LibraryPasswordScreen({ navigation, route }: ScreenProps<'LibraryPassword'>): ReactElement {
  const { mode } = route.params;
  const { title, subtitle, successMessage } = MODE_TEXTS[mode];
  const { library } = useLibrary();
  const currentPasswordRef = useRef<TextInput>(null);
  const newPasswordRef = useRef<TextInput>(null);
  const repeatedPasswordRef = useRef<TextInput>(null);
  const form = usePasswordForm(mode, {
    onSaved: () => {
      if (navigation.isFocused()) navigation.goBack();
      showSnackbar({ text: successMessage });
    },
    // On a small screen the input and its error are out of view from the submit button.
    onRejected: () => currentPasswordRef.current?.focus(),
  });
  const { needsCurrentPassword, needsNewPassword, errors, submitForm } = form;

  return (
    <Screen header={<Header title={title} leading="close" />}>
      <ScrollContent>
        <SummaryCard tile={<LibraryTile icon={library.icon} />} title={library.name} subtitle={subtitle} />
        {needsCurrentPassword && (
          <PasswordField
            ref={currentPasswordRef}
            autoFocus
            label="Current password"
            value={form.values.currentPassword}
            error={errors.currentPassword}
            enterKeyHint={needsNewPassword ? 'next' : 'done'}
            submitBehavior="submit"
            onChangeText={form.createChangeHandler('currentPassword')}
            onSubmitEditing={needsNewPassword ? () => newPasswordRef.current?.focus() : submitForm}
          />
        )}
        {needsNewPassword && (
          <>
            <PasswordField
              ref={newPasswordRef}
              autoFocus={mode === 'set'}
              label="New password"
              value={form.values.newPassword}
              error={errors.newPassword}
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={form.createChangeHandler('newPassword')}
              onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
            />
            <PasswordStrengthMeter password={form.values.newPassword} />
            <PasswordField
              ref={repeatedPasswordRef}
              label="Repeat new password"
              value={form.values.repeatedPassword}
              error={errors.repeatedPassword}
              enterKeyHint="done"
              onChangeText={form.createChangeHandler('repeatedPassword')}
              onSubmitEditing={submitForm}
            />
            <Notice
              tone="warning"
              title="A lost password can’t be recovered"
              message="The only option then is to delete the library. Backups you have already made keep the protection they had."
            />
          </>
        )}
        <Button label={title} isBusy={form.isSaving} isDisabled={form.hasLockout} onPress={submitForm} />
        {mode === 'suggest' && (
          <Button label="Not now" variant="text" isCompact onPress={() => navigation.goBack()} />
        )}
      </ScrollContent>
    </Screen>
  );
}
