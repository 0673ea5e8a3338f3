import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { ExposedSecretsDialog, type SecretsChoice } from '@/components/backup/ExposedSecretsDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import { useBackupCreation } from '@/hooks/backup/useBackupCreation';
import { useAppQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/routes';
import { type BackupStatus, getBackupStatus } from '@/services/backup/backupStatus';
import type { FileDestination } from '@/services/temporaryFiles';
import { hideSnackbar } from '@/stores/snackbarStore';
import { formatCount } from '@/utils/phrases';

const ROW_TILE_SIZE = 36;

function describeProtection({ libraryCount, protectedLibraryCount }: BackupStatus): string {
  if (protectedLibraryCount === 0) return 'No library has a password, so anyone with the file can read it.';
  if (protectedLibraryCount === libraryCount) return 'Every library is encrypted with its own password.';
  const subject = formatCount(
    protectedLibraryCount,
    'library with a password is',
    'libraries with a password are',
  );
  return `${subject} encrypted. Anyone with the file can read the rest.`;
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { data: status, error, refetch } = useAppQuery(['backupStatus'], getBackupStatus);
  const { action, missingPhotoCount, startBackup } = useBackupCreation();
  const [pendingDestination, setPendingDestination] = useState<FileDestination | null>(null);
  const header = <Header title="Backup & Restore" />;

  const openRestore = (): void => {
    hideSnackbar();
    navigation.navigate('Restore');
  };

  if (!status) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState title="Your libraries couldn’t be read" error={error} onRetry={refetch} />
        ) : (
          <LoadingState shape="panel" />
        )}
      </Screen>
    );
  }

  if (status.libraryCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={{ name: 'inventory-2', hue: 'yellow' }}
          sideIcons={[
            { name: 'smartphone', hue: 'blue' },
            { name: 'settings-backup-restore', hue: 'green' },
          ]}
          title="Nothing to back up yet"
          message="Coming from another phone? Restore a backup to bring your libraries here."
        >
          <Button label="Restore" icon="settings-backup-restore" onPress={openRestore} />
        </EmptyState>
      </Screen>
    );
  }

  const [firstExposedLibrary] = status.exposedLibraries;
  const requestBackup = firstExposedLibrary ? setPendingDestination : startBackup;

  const handleSecretsChoice = (choice: SecretsChoice): void => {
    setPendingDestination(null);
    if (choice === 'backUp' && pendingDestination) startBackup(pendingDestination);
    if (choice === 'setPassword' && firstExposedLibrary) {
      navigation.navigate('LibraryPassword', { libraryId: firstExposedLibrary.id, mode: 'set' });
    }
  };

  return (
    <Screen header={header} overlay={<ProgressOverlay title="Creating backup" action={action} />}>
      <ScrollContent>
        <BackupStatusCard status={status} />
        {missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(missingPhotoCount, 'photo was', 'photos were')} left out`}
            message="Fieldkeep leaves out photos that it can no longer find on this phone. Everything else is in the backup."
          />
        )}
        <View style={styles.buttons}>
          <Button
            label="Create backup"
            icon="ios-share"
            isBusy={action.isPending}
            onPress={() => requestBackup('shareSheet')}
          />
          <Button
            label="Save to a folder"
            icon="folder-open"
            variant="secondary"
            isDisabled={action.isPending}
            onPress={() => requestBackup('directory')}
          />
        </View>
        <RowGroup title="From a backup file">
          <Row
            hasChevron
            label="Restore"
            description="Choose a file, and see what it holds before anything changes."
            leading={<IconTile name="settings-backup-restore" hue="green" size={ROW_TILE_SIZE} />}
            disabled={action.isPending}
            onPress={openRestore}
          />
        </RowGroup>
        <RowGroup title="About backups">
          <Row
            label="Everything, in one file"
            description="Every library, entry and photo, except Recently deleted and unsaved drafts."
            leading={<IconTile name="description" hue="orange" size={ROW_TILE_SIZE} />}
          />
          <Row
            label="Who can read it"
            description={describeProtection(status)}
            leading={<IconTile name="lock" hue="blue" size={ROW_TILE_SIZE} />}
          />
        </RowGroup>
      </ScrollContent>
      {pendingDestination && (
        <ExposedSecretsDialog libraries={status.exposedLibraries} onResult={handleSecretsChoice} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
