import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useCopy } from '@/hooks/fields/useCopy';
import type { Field } from '@/types/field';

interface CopyButtonProps {
  field: Field;
  text: string;
  variant?: 'round' | 'muted';
}

export function CopyButton({ field, text, variant = 'round' }: CopyButtonProps): ReactElement {
  const copyValue = useCopy(field);
  return (
    <IconButton
      variant={variant}
      icon="content-copy"
      label={`Copy ${field.label}`}
      isDisabled={text === ''}
      onPress={() => copyValue(text)}
    />
  );
}
