import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { StartupFailure } from '@/services/startup';

interface RecoveryScreenProps {
  failure: StartupFailure;
  isBusy: boolean;
  onRetry: () => void;
  onStartAgain: () => void;
}

const EXPLANATIONS: Record<StartupFailure, { title: string; message: string }> = {
  missingKey: {
    title: 'The key to your data is missing',
    message:
      'This can happen after moving to another phone. Restart the phone and try again, or restore a backup.',
  },
  unreadableDatabase: {
    title: 'Your data couldn’t be opened',
    message:
      'Nothing has been deleted. Check that the phone has free space and try again, or restore a backup.',
  },
  newerDatabase: {
    title: 'Fieldkeep needs an update',
    message: 'Your data was saved by a newer version and hasn’t been touched. Update Fieldkeep to open it.',
  },
};

export function RecoveryScreen({
  failure,
  isBusy,
  onRetry,
  onStartAgain,
}: RecoveryScreenProps): ReactElement {
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const confirmStartAgain = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: 'Start again?',
      message:
        'Fieldkeep opens empty, ready for a backup. The data it can’t read stays on this phone, but the app won’t try to open it again.',
      confirmLabel: 'Start again',
      isDestructive: true,
    });
    if (isConfirmed) onStartAgain();
  };

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState icon={{ name: 'vpn-key', hue: 'orange' }} {...EXPLANATIONS[failure]}>
        <Button label="Retry" icon="refresh" isBusy={isBusy} onPress={onRetry} />
        {failure !== 'newerDatabase' && (
          <Button
            label="Start again and restore a backup"
            variant="text"
            isDisabled={isBusy}
            onPress={() => void confirmStartAgain()}
          />
        )}
      </EmptyState>
      {confirmationDialog}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
