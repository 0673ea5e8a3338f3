import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SECRET_MASK } from '@/domain/fieldTypes/textTypes';
import { useCopy } from '@/hooks/fields/useCopy';
import { useReveal } from '@/hooks/useReveal';

import type { FieldDisplayProps } from '../fieldProps';
import { SecretText } from '../SecretText';
import { DisplayRow } from './DisplayRow';

export function SecretDisplay({ field, value }: FieldDisplayProps): ReactElement {
  const { isRevealed, toggleReveal } = useReveal();
  const copyValue = useCopy(field);
  const secret = String(value);
  return (
    <DisplayRow
      label={field.label}
      actions={
        <>
          <IconButton
            variant="round"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${field.label}`}
            onPress={toggleReveal}
          />
          <IconButton
            variant="round"
            icon="content-copy"
            label={`Copy ${field.label}`}
            onPress={() => copyValue(secret)}
          />
        </>
      }
    >
      {isRevealed ? <SecretText text={secret} /> : <AppText style={styles.mask}>{SECRET_MASK}</AppText>}
    </DisplayRow>
  );
}

const styles = StyleSheet.create({
  mask: { letterSpacing: 3 },
});
