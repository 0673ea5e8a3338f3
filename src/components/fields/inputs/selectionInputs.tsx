import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { CheckboxRow } from '@/components/ui/SelectionRows';

import { type FieldInputProps, getFormFieldProps } from '../fieldProps';
import { RatingField } from '../RatingField';

export function DateInput(props: FieldInputProps): ReactElement {
  const { field, value, onChange } = props;
  return (
    <DateField
      {...getFormFieldProps(props)}
      mode={field.type === 'dateTime' ? 'dateTime' : 'date'}
      value={typeof value === 'string' ? value : undefined}
      onChange={onChange}
    />
  );
}

export function CheckboxInput({ field, value, onChange }: FieldInputProps): ReactElement {
  return (
    <Card isPadded={false}>
      <CheckboxRow label={field.label} isChecked={value === true} onPress={() => onChange(value !== true)} />
    </Card>
  );
}

export function RatingInput(props: FieldInputProps): ReactElement {
  const { value, onChange } = props;
  return (
    <RatingField
      {...getFormFieldProps(props)}
      value={typeof value === 'number' ? value : undefined}
      onChange={onChange}
    />
  );
}
