import type { ReactElement } from 'react';

import { FIELD_COMPONENTS } from './fieldComponents';
import type { FieldDisplayProps } from './fieldProps';

export function FieldDisplay(props: FieldDisplayProps): ReactElement {
  const { Display } = FIELD_COMPONENTS[props.field.type];
  return <Display {...props} />;
}
