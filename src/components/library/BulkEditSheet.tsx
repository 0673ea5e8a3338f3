import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { getValueError } from '@/domain/fieldValues';
import type { FieldAssignment } from '@/services/bulkEdits';
import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';
import { formatEntryCount } from '@/utils/phrases';

import { FieldChips } from './FieldChips';
import { ValueInput } from './ValueInput';

interface BulkEditSheetProps {
  fields: readonly Field[];
  initialField: Field;
  recordCount: number;
  /** Called once the sheet has left the screen; null after it was closed without applying. */
  onResult: (assignment: FieldAssignment | null) => void;
}

/** Mount it to open it, and unmount it in `onResult`. */
export function BulkEditSheet({
  fields,
  initialField,
  recordCount,
  onResult,
}: BulkEditSheetProps): ReactElement {
  const [input, setInput] = useState<{ field: Field; value?: FieldValue | null } | null>(null);
  const { field, value } = input ?? { field: initialField };
  const [status, setStatus] = useState<'editing' | 'invalid' | 'applied' | 'cancelled'>('editing');
  const error = getValueError(field, value);
  // Nothing applies until a field or a value is chosen, so that one stray tap cannot clear the first field.
  const isClearing = input !== null && value === undefined && field.type !== 'checkbox' && !field.required;

  return (
    <BottomSheet
      title="Set a field"
      isVisible={status === 'editing' || status === 'invalid'}
      onClose={() => setStatus('cancelled')}
      onClosed={() =>
        onResult(status === 'applied' ? { fieldId: field.id, value: value ?? undefined } : null)
      }
      footer={
        <Button
          label={`${isClearing ? 'Clear' : 'Set'} in ${formatEntryCount(recordCount)}`}
          variant={isClearing ? 'destructiveFilled' : 'primary'}
          isDisabled={input === null}
          onPress={() => setStatus(error === undefined ? 'applied' : 'invalid')}
        />
      }
    >
      <FieldChips
        fields={fields}
        selectedField={field}
        onChange={(newField) => newField.id !== input?.field.id && setInput({ field: newField })}
      />
      <ValueInput
        key={field.id}
        field={field}
        error={status === 'invalid' ? error : undefined}
        onChange={(newValue) => setInput({ field, value: newValue })}
      />
      <AppText variant="secondary" color="onSurfaceVariant">
        {`This replaces what ${field.label} holds now in every selected entry, and can’t be undone.`}
      </AppText>
    </BottomSheet>
  );
}
