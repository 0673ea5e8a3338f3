import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { addMissingScheme } from '@/domain/values/contactText';

import { type FieldInputProps, getTextFieldProps } from '../fieldProps';
import { NumberField } from '../NumberField';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function ShortTextInput(props: FieldInputProps): ReactElement {
  return <TextField {...getTextFieldProps(props)} />;
}

export function LongTextInput(props: FieldInputProps): ReactElement {
  return (
    <TextField
      {...getTextFieldProps(props)}
      multiline
      // The input grows with its text, and the form scrolls.
      scrollEnabled={false}
      returnKeyType={undefined}
      submitBehavior="newline"
      onSubmitEditing={undefined}
    />
  );
}

export function NumberInput(props: FieldInputProps): ReactElement {
  return <NumberField {...getTextFieldProps(props)} />;
}

export function UrlInput(props: FieldInputProps): ReactElement {
  const fieldProps = getTextFieldProps(props);
  return (
    <TextField
      {...fieldProps}
      {...VERBATIM_PROPS}
      icon="link"
      keyboardType="url"
      onBlur={(event) => {
        const url = addMissingScheme(fieldProps.value);
        if (url !== fieldProps.value) props.onChange(url);
        fieldProps.onBlur?.(event);
      }}
    />
  );
}

export function PhoneInput(props: FieldInputProps): ReactElement {
  return (
    <TextField {...getTextFieldProps(props)} {...VERBATIM_PROPS} icon="phone" keyboardType="phone-pad" />
  );
}

export function EmailInput(props: FieldInputProps): ReactElement {
  return (
    <TextField
      {...getTextFieldProps(props)}
      {...VERBATIM_PROPS}
      icon="mail-outline"
      keyboardType="email-address"
    />
  );
}
