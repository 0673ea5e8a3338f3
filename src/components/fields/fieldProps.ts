import type { FormFieldProps } from '@/components/ui/FormField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { getInputText, type InputValue } from '@/domain/fieldInputs';
import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';

export interface FieldInputProps {
  field: Field;
  /** Convert with `toInputValue` and `parseInputValue`. */
  value: InputValue;
  onChange: (value: InputValue) => void;
  error?: string;
  /** Applies to keyboard fields. */
  keyboardProps?: Pick<
    TextFieldProps,
    'ref' | 'autoFocus' | 'onBlur' | 'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'
  >;
  /** Makes a choice field offer a new option. */
  onAddOption?: () => void;
}

export interface FieldDisplayProps {
  field: Field;
  value: FieldValue;
  /** Image URIs by attachment id. */
  photoUris: Record<string, string>;
}

export function getFormFieldProps({ field, error }: FieldInputProps): FormFieldProps {
  return { label: field.label, isRequired: field.required, error };
}

export function getTextFieldProps(
  props: FieldInputProps,
): TextFieldProps & { value: string; onChangeText: (text: string) => void } {
  return {
    ...getFormFieldProps(props),
    ...props.keyboardProps,
    value: getInputText(props.value),
    onChangeText: props.onChange,
  };
}
