import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeletedRecordRow } from '@/components/recentlyDeleted/DeletedRecordRow';
import { RecordList } from '@/components/records/RecordList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { getLibraryIcon } from '@/constants/libraryIcons';
import { DELETED_RECORD_RETENTION_DAYS } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { getRecordTitle } from '@/domain/recordSummary';
import { useDeletedRecordActions } from '@/hooks/recentlyDeleted/useDeletedRecordActions';
import { useLibraryQuery } from '@/hooks/useServiceQuery';
import { listDeletedRecordKeys } from '@/services/deletedRecords';
import type { DisplayRecord } from '@/types/record';

const RETENTION_TEXT = `Deleted entries stay here for ${DELETED_RECORD_RETENTION_DAYS} days.`;

export function RecentlyDeletedScreen(): ReactElement {
  const { library, fields } = useLibrary();
  const locale = useLocale();
  const { data: keys, error, refetch } = useLibraryQuery(['deletedKeys'], listDeletedRecordKeys);
  const { restoreKeys, requestPurge, purgeDialog } = useDeletedRecordActions();
  const [menuRecord, setMenuRecord] = useState<DisplayRecord | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const openMenu = (record: DisplayRecord): void => {
    setMenuRecord(record);
    setIsMenuVisible(true);
  };

  const renderContent = (): ReactElement => {
    if (error)
      return <ErrorState title="Deleted entries couldn’t be loaded" error={error} onRetry={refetch} />;
    if (!keys) return <LoadingState />;
    if (keys.length === 0) {
      const icon = { name: 'history', hue: getLibraryIcon(library.icon).hue } as const;
      return <EmptyState icon={icon} title="Nothing deleted lately" message={RETENTION_TEXT} />;
    }
    return (
      <RecordList
        keys={keys}
        renderRecord={(record) => <DeletedRecordRow record={record} onPress={() => openMenu(record)} />}
        header={
          <View style={styles.listHeader}>
            <AppText variant="secondary" color="onSurfaceVariant" style={styles.explanation}>
              {RETENTION_TEXT}
            </AppText>
            <View style={styles.buttons}>
              <Button
                label="Restore all"
                icon="restore"
                variant="secondary"
                isCompact
                onPress={() => restoreKeys(keys)}
              />
              <Button
                label="Remove all"
                icon="delete-outline"
                variant="destructive"
                isCompact
                onPress={() => requestPurge(keys)}
              />
            </View>
          </View>
        }
      />
    );
  };

  return (
    <Screen header={<Header title="Recently deleted" />}>
      {renderContent()}
      {menuRecord && (
        <MenuSheet
          title={getRecordTitle(fields, menuRecord.values, locale)}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          items={[
            { label: 'Restore', icon: 'restore', onSelect: () => restoreKeys([menuRecord.key]) },
            {
              label: 'Remove for good',
              icon: 'delete-outline',
              isDestructive: true,
              onSelect: () => requestPurge([menuRecord.key]),
            },
          ]}
        />
      )}
      {purgeDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
