import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PasswordField } from '@/components/ui/PasswordField';

import { CopyButton } from '../CopyButton';
import { type FieldInputProps, getTextFieldProps } from '../fieldProps';
import { PasswordGeneratorSheet } from './PasswordGeneratorSheet';

export function SecretInput(props: FieldInputProps): ReactElement {
  const { field, onChange } = props;
  const fieldProps = getTextFieldProps(props);
  const [isGeneratorVisible, setIsGeneratorVisible] = useState(false);

  const openGenerator = (): void => {
    Keyboard.dismiss();
    setIsGeneratorVisible(true);
  };

  return (
    <>
      <PasswordField
        {...fieldProps}
        hidesLength
        trailing={
          <>
            <CopyButton variant="muted" field={field} text={fieldProps.value} />
            <IconButton
              variant="muted"
              icon="auto-awesome"
              label={`Generate ${field.label}`}
              onPress={openGenerator}
            />
          </>
        }
      />
      {isGeneratorVisible && (
        <PasswordGeneratorSheet onAccept={onChange} onClosed={() => setIsGeneratorVisible(false)} />
      )}
    </>
  );
}
