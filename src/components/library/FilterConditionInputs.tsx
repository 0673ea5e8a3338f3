import type { ReactElement } from 'react';

import { FormField } from '@/components/ui/FormField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';
import { toStringList } from '@/domain/fieldValues';
import { type FilterForm, getBoundField } from '@/domain/filterForm';
import { getOperatorLabel } from '@/domain/filterText';
import type { FilterOperator } from '@/types/viewState';
import { toggleItem } from '@/utils/collections';

import { ValueInput } from './ValueInput';

interface FilterConditionInputsProps {
  form: FilterForm;
  onChange: (form: FilterForm) => void;
}

const BOUND_LABELS: Partial<Record<FilterOperator, string[]>> = {
  contains: ['Value'],
  equals: ['Value'],
  lessThan: ['Value'],
  greaterThan: ['Value'],
  between: ['From', 'To'],
};

export function FilterConditionInputs({ form, onChange }: FilterConditionInputsProps): ReactElement {
  const { field, op, values } = form;

  if (op === 'isAnyOf') {
    const selectedOptions = toStringList(values[0]);
    return (
      <FormField label={getOperatorLabel(field, op)}>
        <RowGroup>
          {field.options.map((option) => (
            <CheckboxRow
              key={option}
              label={option}
              isChecked={selectedOptions.includes(option)}
              onPress={() => onChange({ ...form, values: [toggleItem(selectedOptions, option)] })}
            />
          ))}
        </RowGroup>
      </FormField>
    );
  }

  const operators = FIELD_TYPE_DEFINITIONS[field.type].operators;
  return (
    <>
      <SegmentedControl
        label="Condition"
        options={operators.map((value) => ({ value, label: getOperatorLabel(field, value) }))}
        value={op}
        onChange={(newOp) => onChange({ ...form, op: newOp })}
      />
      {BOUND_LABELS[op]?.map((label, index) => (
        <ValueInput
          key={`${field.id}:${index}`}
          field={getBoundField(field, label)}
          initialValue={values[index]}
          onChange={(value) =>
            onChange({
              ...form,
              values: index === 0 ? [value ?? undefined, values[1]] : [values[0], value ?? undefined],
            })
          }
        />
      ))}
    </>
  );
}
