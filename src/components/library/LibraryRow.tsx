import type { ReactElement } from 'react';

import { RecordRow } from '@/components/records/RecordRow';
import { useServiceContext } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useRecordPressProps } from '@/hooks/useRecordPressProps';
import type { RecordSelection } from '@/hooks/useRecordSelection';
import { setFieldValue } from '@/services/bulkEdits';
import type { Field } from '@/types/field';
import type { DisplayRecord } from '@/types/record';

import { SelectionMark } from './SelectionMark';

interface LibraryRowProps {
  record: DisplayRecord;
  sortField: Field | undefined;
  hasThumbnail?: boolean;
  /** Absent where records cannot be selected. */
  selection?: RecordSelection;
  onFilter: (field: Field, option: string) => void;
}

/** A `RecordRow` that opens, selects, filters and toggles its checkbox. */
export function LibraryRow({ selection, onFilter, ...rowProps }: LibraryRowProps): ReactElement {
  const { record } = rowProps;
  const context = useServiceContext();
  const action = useAction();
  const pressProps = useRecordPressProps(record, selection);

  const toggleCheckbox = (field: Field): void => {
    context.platform.haptics.playSelection();
    const assignment = { fieldId: field.id, value: record.values[field.id] !== true };
    action.run(
      () => setFieldValue(context, record.libraryId, [record.key], assignment),
      'That change couldn’t be saved. Try again.',
    );
  };

  if (selection?.isActive) {
    return (
      <RecordRow
        {...rowProps}
        {...pressProps}
        leading={<SelectionMark isSelected={selection.isSelected(record.key)} />}
      />
    );
  }
  return <RecordRow {...rowProps} {...pressProps} onFilter={onFilter} onToggle={toggleCheckbox} />;
}
