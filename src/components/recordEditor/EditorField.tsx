import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldInput } from '@/components/fields/FieldInput';
import { useLocale } from '@/contexts/ServicesContext';
import { getInputError, type InputValue } from '@/domain/fieldInputs';
import { isEmptyValue } from '@/domain/fieldValues';
import type { FieldFocus } from '@/hooks/recordEditor/useFieldFocus';
import type { RecordForm } from '@/hooks/recordEditor/useRecordForm';
import type { Field } from '@/types/field';

interface EditorFieldProps extends Pick<RecordForm, 'setInput' | 'setError'> {
  field: Field;
  value: InputValue;
  error: string | undefined;
  autoFocus: boolean;
  /** The field that the return key moves to. */
  nextFieldId: string | undefined;
  fieldFocus: FieldFocus;
  onAddOption: (field: Field) => void;
}

/** Memoized, so that a keystroke renders one input. Every callback prop must keep its identity. */
export const EditorField = memo(function EditorField(props: EditorFieldProps): ReactElement {
  const { field, value, error, autoFocus, nextFieldId, fieldFocus, setInput, setError, onAddOption } = props;
  const locale = useLocale();

  // An empty required field is marked only on Save, so that skipping ahead is not an error.
  const validateText = (): void => {
    if (!isEmptyValue(value)) setError(field.id, getInputError(field, value, locale));
  };

  return (
    <View ref={(row) => fieldFocus.registerRow(field.id, row)} collapsable={false}>
      <FieldInput
        field={field}
        value={value}
        error={error}
        onChange={(input) => setInput(field.id, input)}
        onAddOption={() => onAddOption(field)}
        keyboardProps={{
          ref: (input) => fieldFocus.registerInput(field.id, input),
          autoFocus,
          onBlur: validateText,
          ...(nextFieldId === undefined
            ? { returnKeyType: 'done' }
            : {
                returnKeyType: 'next',
                submitBehavior: 'submit',
                onSubmitEditing: () => fieldFocus.focusInput(nextFieldId),
              }),
        }}
      />
    </View>
  );
});
