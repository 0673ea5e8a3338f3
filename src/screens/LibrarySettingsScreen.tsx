import type { ReactElement } from 'react';

import { LibrarySummaryCard } from '@/components/librarySettings/LibrarySummaryCard';
import { PrivacyRows } from '@/components/librarySettings/PrivacyRows';
import { ViewSettingRows } from '@/components/librarySettings/ViewSettingRows';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLibraryDeletion } from '@/hooks/useLibraryDeletion';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useLibraryQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/routes';
import { listDeletedRecordKeys } from '@/services/deletedRecords';
import { formatInteger } from '@/utils/phrases';

export function LibrarySettingsScreen({ navigation, route }: ScreenProps<'LibrarySettings'>): ReactElement {
  const { libraryId } = route.params;
  const { library } = useLibrary();
  const recordCount = useRecordCount() ?? null;
  const { data: deletedKeys } = useLibraryQuery(['deletedKeys'], listDeletedRecordKeys);
  const { requestDeletion, deletionDialog } = useLibraryDeletion();
  const openFieldEditor = (): void => navigation.navigate('EditFields', { libraryId });

  return (
    <Screen header={<Header title="Library settings" />}>
      <ScrollContent>
        <LibrarySummaryCard
          action={<Button label="Edit fields" variant="secondary" isCompact onPress={openFieldEditor} />}
        />
        <ViewSettingRows onEditFields={openFieldEditor} />
        <PrivacyRows />
        <RowGroup title="Data">
          <Row
            label="Import from CSV"
            icon="file-download"
            hasChevron
            onPress={() => navigation.navigate('ImportRecords', { libraryId })}
          />
          <Row
            label="Export as CSV"
            icon="ios-share"
            hasChevron
            onPress={() => navigation.navigate('ExportRecords', { libraryId })}
          />
          <Row
            label="Duplicate library"
            icon="content-copy"
            hasChevron
            onPress={() => navigation.navigate('DuplicateLibrary', { libraryId })}
          />
          <Row
            label="Recently deleted"
            icon="history"
            value={deletedKeys && formatInteger(deletedKeys.length)}
            hasChevron
            onPress={() => navigation.navigate('RecentlyDeleted', { libraryId })}
          />
        </RowGroup>
        <RowGroup>
          <Row
            label="Delete library"
            icon="delete-outline"
            isDestructive
            onPress={() => requestDeletion({ library, recordCount })}
          />
        </RowGroup>
      </ScrollContent>
      {deletionDialog}
    </Screen>
  );
}
