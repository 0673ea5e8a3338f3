import { type ReactElement, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { isImageField } from '@/domain/fieldTypes';
import type { RecordSelection } from '@/hooks/library/useRecordSelection';
import type { Action } from '@/hooks/useAction';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';
import { duplicateRecords, type FieldAssignment, setFieldValue } from '@/services/bulkEdits';
import type { TaskControl } from '@/services/task';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatEntryCount } from '@/utils/phrases';

import { BottomBar, BottomBarItem } from './BottomBar';
import { BulkEditSheet } from './BulkEditSheet';

interface SelectionBarProps {
  selection: RecordSelection;
  /** Owned by the screen, which displays its progress. */
  action: Action;
}

export function SelectionBar({
  selection: { selectedKeys, endSelection },
  action,
}: SelectionBarProps): ReactElement {
  const context = useServiceContext();
  const { library, fields } = useLibrary();
  const { requestDeletion, deletionDialog } = useRecordDeletion();
  const [isEditing, setIsEditing] = useState(false);
  const assignableFields = fields.filter((field) => !isImageField(field));
  const [firstField] = assignableFields;
  const itemProps = { disabled: selectedKeys.length === 0, isDimmed: selectedKeys.length === 0 };

  const runBulkEdit = (resultWord: string, editRecords: (control: TaskControl) => Promise<unknown>): void =>
    action.run(async (control) => {
      await editRecords(control);
      endSelection();
      showSnackbar({ text: `${formatEntryCount(selectedKeys.length)} ${resultWord}` });
    }, 'Nothing was changed. Try again.');

  const applyAssignment = (assignment: FieldAssignment | null): void => {
    setIsEditing(false);
    if (assignment)
      runBulkEdit('updated', (control) =>
        setFieldValue(context, library.id, selectedKeys, assignment, control),
      );
  };

  return (
    <>
      <BottomBar role="toolbar">
        {firstField && (
          <BottomBarItem
            label="Set a field"
            icon="edit"
            color="onSurface"
            onPress={() => setIsEditing(true)}
            {...itemProps}
          />
        )}
        <BottomBarItem
          label="Duplicate"
          icon="content-copy"
          color="onSurface"
          onPress={() =>
            runBulkEdit('duplicated', (control) =>
              duplicateRecords(context, library.id, selectedKeys, control),
            )
          }
          {...itemProps}
        />
        <BottomBarItem
          label="Delete"
          icon="delete-outline"
          color="error"
          onPress={() => requestDeletion(selectedKeys, endSelection)}
          {...itemProps}
        />
      </BottomBar>
      {isEditing && firstField && (
        <BulkEditSheet
          fields={assignableFields}
          initialField={firstField}
          recordCount={selectedKeys.length}
          onResult={applyAssignment}
        />
      )}
      {deletionDialog}
    </>
  );
}
