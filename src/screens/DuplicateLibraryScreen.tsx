import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import * as yup from 'yup';

import { LibrarySummaryCard } from '@/components/librarySettings/LibrarySummaryCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RadioRow } from '@/components/ui/SelectionRows';
import { TextField } from '@/components/ui/TextField';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { libraryNameSchema } from '@/domain/libraryValidation';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/routes';
import { duplicateLibrary, type DuplicateOptions, getCopyName } from '@/services/duplicateLibrary';
import { hasPassword } from '@/services/locks/lockSession';
import { showSnackbar } from '@/stores/snackbarStore';

const duplicateSchema = yup.object({ name: libraryNameSchema });

export function DuplicateLibraryScreen({ navigation }: ScreenProps<'DuplicateLibrary'>): ReactElement {
  const context = useServiceContext();
  const { library } = useLibrary();
  const action = useAction();

  const createCopy = (options: DuplicateOptions): void => {
    // The screen still receives taps while it slides away.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    action.run(async (control) => {
      await duplicateLibrary(context, library.id, options, control);
      if (navigation.isFocused()) navigation.popTo('Home');
      showSnackbar({ text: 'Library duplicated' });
    }, 'The library couldn’t be duplicated. Try again.');
  };

  const form = useFormik<DuplicateOptions>({
    initialValues: { name: getCopyName(library.name), includesRecords: true },
    validationSchema: duplicateSchema,
    onSubmit: createCopy,
  });

  return (
    <Screen
      header={<Header title="Duplicate library" leading="close" />}
      footer={<Button label="Duplicate" isBusy={action.isPending} onPress={() => void form.submitForm()} />}
      overlay={<ProgressOverlay title="Copying entries" action={action} />}
    >
      <ScrollContent>
        <LibrarySummaryCard />
        <TextField
          label="Name of the copy"
          enterKeyHint="done"
          value={form.values.name}
          error={form.errors.name}
          onChangeText={form.handleChange('name')}
        />
        <RowGroup title="What to copy">
          <RadioRow
            label="Fields and entries"
            description="Everything, with photos"
            isChecked={form.values.includesRecords}
            onPress={() => void form.setFieldValue('includesRecords', true)}
          />
          <RadioRow
            label="Fields only"
            description="An empty library with the same fields"
            isChecked={!form.values.includesRecords}
            onPress={() => void form.setFieldValue('includesRecords', false)}
          />
        </RowGroup>
        {hasPassword(library) && (
          <Notice icon="lock-outline" message="The copy will be locked with the same password." />
        )}
      </ScrollContent>
    </Screen>
  );
}
