import type { ReactElement } from 'react';

import { FieldEditor } from '@/components/fieldEditor/FieldEditor';
import { DEFAULT_LIBRARY_ICON } from '@/constants/libraryIcons';
import { findTemplate } from '@/constants/templates';
import { useServiceContext } from '@/contexts/ServicesContext';
import { BLANK_FIELD, toEditedField, toLibraryDefinition } from '@/domain/libraryForm';
import { useLibraryForm } from '@/hooks/fieldEditor/useLibraryForm';
import { useAction } from '@/hooks/useAction';
import { openCreatedLibrary } from '@/navigation/openCreatedLibrary';
import type { ScreenProps } from '@/navigation/routes';
import { generateFieldId } from '@/services/context';
import { createLibrary } from '@/services/libraries';

const BLANK_LIBRARY = { name: '', icon: DEFAULT_LIBRARY_ICON.name, fields: [BLANK_FIELD] };

export function CreateLibraryScreen({ navigation, route }: ScreenProps<'CreateLibrary'>): ReactElement {
  const context = useServiceContext();
  const action = useAction();
  const template = findTemplate(route.params.templateKey);
  const form = useLibraryForm(() => {
    const { name, icon, fields } = template ?? BLANK_LIBRARY;
    return { name, icon, fields: fields.map((field) => toEditedField(generateFieldId(context), field)) };
  });

  const saveLibrary = (): void =>
    action.run(async () => {
      const schema = await createLibrary(context, {
        ...toLibraryDefinition(form.values),
        defaultView: template?.defaultView,
        templateKey: template?.key,
      });
      form.finishEditing();
      openCreatedLibrary(navigation, schema);
    }, 'The library couldn’t be saved. Try again.');

  return <FieldEditor form={form} isSaving={action.isPending} onSave={saveLibrary} />;
}
