import { type ReactElement, useState } from 'react';

import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { isKeyboardField } from '@/domain/fieldInputs';
import { toStringList } from '@/domain/fieldValues';
import type { FieldFocus } from '@/hooks/recordEditor/useFieldFocus';
import type { RecordForm } from '@/hooks/recordEditor/useRecordForm';
import { useAction } from '@/hooks/useAction';
import { addChoiceOption } from '@/services/choiceOptions';
import type { Field } from '@/types/field';
import { removeDuplicates } from '@/utils/collections';

import { EditorField } from './EditorField';

interface EditorFieldsProps {
  form: RecordForm;
  fieldFocus: FieldFocus;
  /** True for a new record without a draft, whose first keyboard field takes the focus. */
  isBlank: boolean;
}

/** The inputs of the record editor, and the dialog that adds an option to a choice field. */
export function EditorFields({ form, fieldFocus, isBlank }: EditorFieldsProps): ReactElement {
  const context = useServiceContext();
  const { library, fields } = useLibrary();
  const action = useAction();
  const [optionField, setOptionField] = useState<Field | null>(null);
  const keyboardFields = fields.filter(isKeyboardField);

  const addOption = (field: Field, text: string): void =>
    action.run(async () => {
      const option = await addChoiceOption(context, library.id, field.id, text);
      const choices = removeDuplicates([...toStringList(form.inputs[field.id]), option]);
      form.setInput(field.id, field.type === 'multiChoice' ? choices : option);
    }, 'The option couldn’t be added. Try again.');

  return (
    <>
      {fields.map((field) => (
        <EditorField
          key={field.id}
          field={field}
          value={form.inputs[field.id]}
          error={form.errors[field.id]}
          autoFocus={isBlank && field === keyboardFields[0]}
          nextFieldId={keyboardFields.find(({ position }) => position > field.position)?.id}
          fieldFocus={fieldFocus}
          setInput={form.setInput}
          setError={form.setError}
          onAddOption={setOptionField}
        />
      ))}
      {optionField && (
        <TextPromptDialog
          title={`Add an option to ${optionField.label}`}
          label="Option"
          confirmLabel="Add"
          getError={(text) => (text === '' ? 'Give the option a name' : undefined)}
          onResult={(text) => {
            setOptionField(null);
            if (text !== null) addOption(optionField, text);
          }}
        />
      )}
    </>
  );
}
