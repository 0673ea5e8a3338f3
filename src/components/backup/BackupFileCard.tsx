import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { SPACING } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import { formatTimestamp } from '@/domain/values/dates';
import type { StagedBackup } from '@/services/backup/stageBackup';
import { formatFileSize, formatInteger } from '@/utils/phrases';

interface BackupFileCardProps {
  backup: StagedBackup;
}

export function BackupFileCard({ backup }: BackupFileCardProps): ReactElement {
  const { locale } = usePlatform();
  const { libraryCount, lockedLibraryCount, recordCount, attachmentCount } = backup.counts;
  return (
    <SummaryCard
      tile={<IconTile name="inventory-2" hue="yellow" />}
      title={`Backup from ${formatTimestamp(backup.createdAt, 'long', locale)}`}
      subtitle={formatFileSize(backup.byteCount)}
    >
      <StatisticsRow
        valueVariant="title"
        statistics={[
          { label: 'Libraries', value: formatInteger(libraryCount) },
          { label: 'Entries', value: formatInteger(recordCount) },
          { label: 'Photos', value: formatInteger(attachmentCount) },
        ]}
      />
      {lockedLibraryCount > 0 && (
        <View style={styles.lockNote}>
          <Icon name="lock" size={14} />
          <AppText variant="caption" color="onSurfaceVariant" style={styles.lockText}>
            {lockedLibraryCount === 1
              ? '1 library is locked. Its contents aren’t counted.'
              : `${formatInteger(lockedLibraryCount)} libraries are locked. Their contents aren’t counted.`}
          </AppText>
        </View>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  lockNote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lockText: { flex: 1 },
});
