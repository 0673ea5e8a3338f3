import type { ReactElement } from 'react';

import { FIELD_COMPONENTS } from './fieldComponents';
import type { FieldInputProps } from './fieldProps';

/** The input for a field of any type. An image field needs the record editor's `PhotoEditingContext`. */
export function FieldInput(props: FieldInputProps): ReactElement {
  const { Input } = FIELD_COMPONENTS[props.field.type];
  return <Input {...props} />;
}
