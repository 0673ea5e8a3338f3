import { type ReactElement, useState } from 'react';

import { FieldInput } from '@/components/fields/FieldInput';
import { useLocale } from '@/contexts/ServicesContext';
import { parseInputValue, toInputValue } from '@/domain/fieldInputs';
import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';

interface ValueInputProps {
  field: Field;
  initialValue?: FieldValue;
  error?: string;
  /** Receives undefined for an empty input, and null for text that does not fit the field. */
  onChange: (value: FieldValue | null | undefined) => void;
}

/** A `FieldInput` outside a form: it keeps the text as typed, and reports the parsed value. */
export function ValueInput({ field, initialValue, error, onChange }: ValueInputProps): ReactElement {
  const locale = useLocale();
  const [input, setInput] = useState(() => toInputValue(field, initialValue, locale));
  return (
    <FieldInput
      field={field}
      value={input}
      error={error}
      onChange={(newInput) => {
        setInput(newInput);
        onChange(parseInputValue(field, newInput, locale));
      }}
    />
  );
}
