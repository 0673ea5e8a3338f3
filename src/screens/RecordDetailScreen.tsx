import { type ReactElement, useState } from 'react';

import { RecordDetail } from '@/components/recordDetail/RecordDetail';
import { RecordFallback } from '@/components/recordDetail/RecordFallback';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { useServiceContext } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';
import { useLibraryQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/routes';
import { duplicateRecords } from '@/services/bulkEdits';
import { getRecord } from '@/services/recordQueries';
import { showSnackbar } from '@/stores/snackbarStore';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>): ReactElement {
  const { libraryId, recordId } = route.params;
  const context = useServiceContext();
  const action = useAction();
  const { requestDeletion, deletionDialog } = useRecordDeletion();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const query = useLibraryQuery(['recordDetail', recordId], () => getRecord(context, libraryId, recordId));
  const record = query.data;

  if (!record) {
    return (
      <Screen header={<Header />}>
        <RecordFallback query={query} />
      </Screen>
    );
  }

  const duplicateRecord = (): void =>
    action.run(async () => {
      const [copyId = recordId] = await duplicateRecords(context, libraryId, [record.key]);
      navigation.replace('RecordDetail', { libraryId, recordId: copyId });
      showSnackbar({ text: 'Entry duplicated. This is the copy.' });
    }, 'This entry couldn’t be duplicated. Try again.');

  const editButton = (
    <Button
      isCompact
      icon="edit"
      label="Edit"
      onPress={() => navigation.navigate('RecordEditor', { libraryId, recordId })}
    />
  );

  return (
    <Screen
      header={
        <Header primaryAction={editButton}>
          <IconButton icon="more-vert" label="Entry menu" onPress={() => setIsMenuVisible(true)} />
        </Header>
      }
    >
      <RecordDetail record={record} />
      <MenuSheet
        title="Entry"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          { label: 'Duplicate', icon: 'content-copy', onSelect: duplicateRecord },
          {
            label: 'Delete',
            icon: 'delete-outline',
            isDestructive: true,
            onSelect: () => requestDeletion([record.key], () => navigation.goBack()),
          },
        ]}
      />
      {deletionDialog}
    </Screen>
  );
}
