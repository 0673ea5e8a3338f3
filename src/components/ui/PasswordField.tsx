import { type ReactElement, useState } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A masked input with a reveal button. The keyboard neither corrects nor learns its text. */
export function PasswordField({ trailing, ...fieldProps }: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      {...fieldProps}
      trailing={
        <>
          <IconButton
            variant="muted"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          {trailing}
        </>
      }
    />
  );
}
