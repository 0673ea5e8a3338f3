import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import type { IconName } from '@/types/icon';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FormField, type FormFieldProps } from './FormField';
import { Icon } from './Icon';
import { INPUT_PADDING, InputFrame } from './InputFrame';

export interface TextFieldProps extends FormFieldProps, Omit<BareTextInputProps, 'style'> {
  icon?: IconName;
  /** Icon buttons inside the trailing edge. */
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, isRequired, error, hint, style, icon, trailing, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField {...{ label, isLabelHidden, isRequired, error, hint, style }}>
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? (isRequired ? 'Required' : hint)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </InputFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  icon: { marginStart: INPUT_PADDING, marginEnd: -SPACING.xs },
  input: { paddingHorizontal: INPUT_PADDING, paddingVertical: SPACING.md },
  multilineInput: { minHeight: 104, lineHeight: TEXT_VARIANTS.body.lineHeight, textAlignVertical: 'top' },
});
