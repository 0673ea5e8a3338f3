import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import type { Field } from '@/types/field';

interface FieldChipsProps {
  fields: readonly Field[];
  selectedField: Field;
  onChange: (field: Field) => void;
}

/** More chips than this would push the rest of a sheet out of view. */
const MAX_CHIP_COUNT = 10;

/** Chooses one field: chips for a few fields, and the platform's picker for many. */
export function FieldChips({ fields, selectedField, onChange }: FieldChipsProps): ReactElement {
  if (fields.length > MAX_CHIP_COUNT) {
    return (
      <SelectField
        label="Field"
        options={fields.map(({ id, label }) => ({ value: id, label }))}
        value={selectedField.id}
        onChange={(fieldId) => onChange(findField(fields, fieldId) ?? selectedField)}
      />
    );
  }
  return (
    <FormField label="Field">
      <ChipGroup>
        {fields.map((field) => (
          <Chip
            key={field.id}
            role="radio"
            aria-checked={field.id === selectedField.id}
            label={field.label}
            icon={FIELD_TYPE_DEFINITIONS[field.type].icon}
            tone={field.id === selectedField.id ? 'selected' : 'neutral'}
            onPress={() => onChange(field)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
