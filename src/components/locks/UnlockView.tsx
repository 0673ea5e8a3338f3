import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { LibraryTile } from '@/components/ui/IconTile';
import { PasswordField } from '@/components/ui/PasswordField';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RADII, SPACING } from '@/constants/tokens';
import { useServiceContext } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLibraryDeletion } from '@/hooks/useLibraryDeletion';
import { usePasswordAttempt } from '@/hooks/usePasswordAttempt';
import { unlockLibrary } from '@/services/locks/unlock';
import type { Library } from '@/types/library';

interface UnlockViewProps {
  library: Library;
  onBack: () => void;
}

export function UnlockView({ library, onBack }: UnlockViewProps): ReactElement {
  const styles = useStyles();
  const context = useServiceContext();
  const [password, setPassword] = useState('');
  const attempt = usePasswordAttempt(library.id, () => setPassword(''));
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const { requestDeletion, deletionDialog } = useLibraryDeletion();

  const submitPassword = (): void =>
    attempt.submit(
      password,
      (control) => unlockLibrary(context, library.id, password, control),
      'The library couldn’t be opened. Nothing was lost, so try again.',
    );

  const explainLostPassword = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: 'A password can’t be recovered',
      message:
        'Fieldkeep never keeps your password, so nobody can reset it. Without it, the only option is to delete the library.',
      confirmLabel: 'Delete library',
      cancelLabel: 'Keep trying',
      isDestructive: true,
    });
    if (isConfirmed) requestDeletion({ library, recordCount: null });
  };

  return (
    <Screen
      header={<Header onLeadingPress={onBack} />}
      overlay={<ProgressOverlay title="Restoring entries" action={attempt.action} />}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.tile}>
            <LibraryTile icon={library.icon} size={84} />
            <View style={styles.badge}>
              <Icon name="lock" size={16} color="background" />
            </View>
          </View>
          <AppText role="heading" variant="title" align="center">{`${library.name} is locked`}</AppText>
          <AppText color="onSurfaceVariant" align="center">
            Enter its password to open it.
          </AppText>
        </View>
        <PasswordField
          autoFocus
          isLabelHidden
          label="Password"
          placeholder="Password"
          icon="lock-outline"
          enterKeyHint="go"
          submitBehavior="submit"
          value={password}
          error={attempt.error}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
        <Button
          label="Unlock"
          isBusy={attempt.action.isPending}
          isDisabled={attempt.hasLockout}
          onPress={submitPassword}
        />
        <Button
          label="Forgot the password?"
          variant="text"
          isCompact
          onPress={() => void explainLostPassword()}
        />
      </ScrollContent>
      {confirmationDialog}
      {deletionDialog}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { maxWidth: 440, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  introduction: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
  tile: { marginBottom: SPACING.md },
  badge: {
    position: 'absolute',
    end: -SPACING.sm,
    bottom: -SPACING.sm,
    padding: 7,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.onSurface,
  },
}));
