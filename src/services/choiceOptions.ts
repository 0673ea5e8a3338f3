import { isChoiceField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { assertValid, libraryDefinitionSchema } from '@/domain/libraryValidation';
import { findOption } from '@/domain/values/choiceText';

import { writeLibrary } from './access';
import { getNextTimestamp, type ServiceContext } from './context';

/** Appends an option to a choice field and returns it. An option that differs only in case is reused. */
export function addChoiceOption(
  context: ServiceContext,
  libraryId: string,
  fieldId: string,
  text: string,
): Promise<string> {
  return writeLibrary(context, libraryId, async (tables, { library, fields }) => {
    const field = findField(fields.filter(isChoiceField), fieldId);
    if (!field) throw new Error(`Choice field not found: fieldId=${fieldId}`);
    const existingOption = findOption(text, field.options);
    if (existingOption !== undefined) return existingOption;

    const option = text.trim();
    const newFields = fields.map((other) =>
      other === field ? { ...field, options: [...field.options, option] } : other,
    );
    assertValid(libraryDefinitionSchema, { name: library.name, fields: newFields });
    const updatedAt = getNextTimestamp(context, library.updatedAt);
    await tables.libraries.save({ ...library, updatedAt }, newFields);
    return option;
  });
}
