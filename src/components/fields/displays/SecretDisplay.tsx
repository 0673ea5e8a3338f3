import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SECRET_MASK } from '@/domain/fieldTypes/textTypes';
import { useReveal } from '@/hooks/useReveal';

import { CopyButton } from '../CopyButton';
import type { FieldDisplayProps } from '../fieldProps';
import { SecretText } from '../SecretText';
import { DisplayRow } from './DisplayRow';

export function SecretDisplay({ field, value }: FieldDisplayProps): ReactElement {
  const { isRevealed, toggleReveal } = useReveal();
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
          <CopyButton field={field} text={secret} />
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
