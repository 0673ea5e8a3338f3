import type { ReactElement } from 'react';

import { RecordRow } from '@/components/records/RecordRow';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { findField } from '@/domain/fieldValues';
import { addFilter } from '@/domain/filters';
import { useRecordPressProps } from '@/hooks/library/useRecordPressProps';
import type { RecordSelection } from '@/hooks/library/useRecordSelection';
import { useAction } from '@/hooks/useAction';
import { useViewStateUpdater } from '@/hooks/useViewState';
import { setFieldValue } from '@/services/bulkEdits';
import type { Field } from '@/types/field';
import type { DisplayRecord } from '@/types/record';

import { SelectionMark } from './SelectionMark';

interface LibraryRowProps {
  record: DisplayRecord;
  sortFieldId: string | null;
  hasThumbnail?: boolean;
  /** Absent where records cannot be selected. */
  selection?: RecordSelection;
}

/** A `RecordRow` that opens, selects, filters and toggles its checkbox. */
export function LibraryRow({ record, sortFieldId, hasThumbnail, selection }: LibraryRowProps): ReactElement {
  const rowProps = { record, hasThumbnail, sortField: findField(useLibrary().fields, sortFieldId) };
  const updateViewState = useViewStateUpdater();
  const context = useServiceContext();
  const action = useAction();
  const pressProps = useRecordPressProps(record, selection);

  const filterByOption = (field: Field, option: string): void =>
    updateViewState(({ filters }) => ({
      filters: addFilter(filters, { fieldId: field.id, op: 'isAnyOf', value: [option] }, field),
    }));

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
  return <RecordRow {...rowProps} {...pressProps} onFilter={filterByOption} onToggle={toggleCheckbox} />;
}
