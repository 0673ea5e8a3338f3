import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { usePlatform } from '@/contexts/ServicesContext';
import { formatDateTime, toDateTimeValue } from '@/domain/values/dates';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { formatLibraryCount } from '@/utils/phrases';

interface BackupStatusCardProps {
  status: BackupStatus;
}

export function BackupStatusCard({ status }: BackupStatusCardProps): ReactElement {
  const { locale } = usePlatform();
  const { lastBackupAt, hasChangesSinceBackup, libraryCount } = status;

  if (lastBackupAt === null) {
    return (
      <SummaryCard
        tile={<IconTile name="inventory-2" hue="yellow" />}
        title="No backup yet"
        subtitle={`${formatLibraryCount(libraryCount)} on this phone`}
      >
        <AppText variant="secondary" color="onSurfaceVariant">
          Your entries exist only on this phone. If it is lost, only a backup brings them back.
        </AppText>
      </SummaryCard>
    );
  }

  return (
    <SummaryCard
      tile={
        hasChangesSinceBackup ? (
          <IconTile name="history" hue="yellow" />
        ) : (
          <IconTile name="check" hue="green" />
        )
      }
      title="Last backup"
      subtitle={formatDateTime(toDateTimeValue(Date.parse(lastBackupAt)), 'long', locale)}
    >
      <AppText variant="secondary" color="onSurfaceVariant">
        {hasChangesSinceBackup
          ? 'You have made changes since then. Create a new backup to include them.'
          : 'Nothing has changed since then. Keep the file somewhere other than this phone.'}
      </AppText>
    </SummaryCard>
  );
}
