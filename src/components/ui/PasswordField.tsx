import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { SECRET_MASK } from '@/domain/fieldTypes/textTypes';
import { useReveal } from '@/hooks/useReveal';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends TextFieldProps {
  /** Displays eight dots for any text while the input is masked and not focused. */
  hidesLength?: boolean;
}

/** A masked input with a reveal button. The keyboard neither corrects nor learns its text. */
export function PasswordField({
  trailing,
  hidesLength = false,
  ...fieldProps
}: PasswordFieldProps): ReactElement {
  const { colors } = useTheme();
  const { isRevealed, toggleReveal } = useReveal();
  const [isFocused, setIsFocused] = useState(false);
  const isLengthHidden = hidesLength && !isRevealed && !isFocused && Boolean(fieldProps.value);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      // Android keyboards learn from any input that is not a password type.
      keyboardType={isRevealed && Platform.OS === 'android' ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      {...fieldProps}
      {...(isLengthHidden && { value: '', placeholder: SECRET_MASK, placeholderTextColor: colors.onSurface })}
      onFocus={(event) => {
        setIsFocused(true);
        fieldProps.onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        fieldProps.onBlur?.(event);
      }}
      trailing={
        <>
          <IconButton
            variant="muted"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label}`}
            onPress={toggleReveal}
          />
          {trailing}
        </>
      }
    />
  );
}
