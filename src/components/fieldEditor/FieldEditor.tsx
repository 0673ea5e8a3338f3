import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { SORTABLE_ROW_GAP } from '@/components/reorder/SortableList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { MAX_FIELD_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { SUMMARY_FIELD_COUNT } from '@/domain/recordSummary';
import { useFieldActions } from '@/hooks/fieldEditor/useFieldActions';
import { useFieldScrolling } from '@/hooks/fieldEditor/useFieldScrolling';
import type { LibraryFormErrors, LibraryFormState } from '@/hooks/fieldEditor/useLibraryForm';
import { hideSnackbar } from '@/stores/snackbarStore';
import type { Field } from '@/types/field';
import { formatCount } from '@/utils/phrases';

import { FieldList } from './FieldList';
import { IconPicker } from './IconPicker';

interface FieldEditorProps {
  form: LibraryFormState;
  /** The fields as they are saved; absent for a new library. */
  storedFields?: readonly Field[];
  isSaving: boolean;
  /** Called only when the form is valid. */
  onSave: () => void;
  overlay?: ReactNode;
}

const NO_FIELDS: Field[] = [];

export function FieldEditor(props: FieldEditorProps): ReactElement {
  const { form, storedFields = NO_FIELDS, isSaving, onSave, overlay } = props;
  const { values, errors, updateValues } = form;
  const { fields } = values;
  const actions = useFieldActions(updateValues, storedFields);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const nameInputRef = useRef<TextInput>(null);
  const { scrollToField, measureList, measureHeader, labelInputRef } = useFieldScrolling(scrollRef);
  const [expandedFieldId, setExpandedFieldId] = useState(
    () => fields.find((field) => field.label === '')?.id ?? null,
  );
  const isFull = fields.length >= MAX_FIELD_COUNT;
  const fieldCountText = formatCount(fields.length, 'field');

  const addField = (): void => {
    setExpandedFieldId(actions.addField());
    scrollToField({ index: fields.length, focusesLabel: true });
  };

  const showFirstError = ({ nameError, fieldErrors }: LibraryFormErrors): void => {
    const invalidField = fields.find((field) => field.id in fieldErrors);
    if (invalidField) setExpandedFieldId(invalidField.id);
    if (nameError !== undefined) {
      scrollRef.current?.scrollTo({ y: 0 });
      nameInputRef.current?.focus();
    } else if (invalidField) {
      const focusesLabel = fieldErrors[invalidField.id]?.labelError !== undefined;
      scrollToField({ index: fields.indexOf(invalidField), focusesLabel });
    }
  };

  const submitForm = (): void => {
    Keyboard.dismiss();
    // A save in progress would not include a field that Undo restores.
    hideSnackbar();
    void form.submitForm(onSave, showFirstError);
  };

  return (
    <Screen
      overlay={overlay}
      header={
        <Header
          title="Fields"
          leading="close"
          primaryAction={<Button label="Save" isCompact isBusy={isSaving} onPress={submitForm} />}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <View style={styles.nameLine}>
          <IconPicker icon={values.icon} onChange={(icon) => updateValues((other) => ({ ...other, icon }))} />
          <TextField
            ref={nameInputRef}
            label="Library name"
            autoFocus={values.name === ''}
            enterKeyHint="done"
            value={values.name}
            error={errors.nameError}
            onChangeText={(name) => updateValues((other) => ({ ...other, name }))}
            style={styles.name}
          />
        </View>
        <View onLayout={measureList}>
          <SectionTitle>
            {fields.length > SUMMARY_FIELD_COUNT
              ? `${fieldCountText} · the first three show in the list`
              : fieldCountText}
          </SectionTitle>
          <FieldList
            fields={fields}
            storedFields={storedFields}
            fieldErrors={errors.fieldErrors}
            expandedFieldId={expandedFieldId}
            actions={actions}
            scrollRef={scrollRef}
            labelInputRef={labelInputRef}
            onExpand={setExpandedFieldId}
            onHeaderLayout={measureHeader}
          />
          <View style={styles.addition}>
            {errors.fieldCountError !== undefined && <FieldError message={errors.fieldCountError} />}
            <Button label="Add field" icon="add" variant="secondary" isDisabled={isFull} onPress={addField} />
            {isFull && (
              <AppText variant="secondary" color="onSurfaceVariant" align="center">
                {`A library can have at most ${MAX_FIELD_COUNT} fields`}
              </AppText>
            )}
          </View>
        </View>
      </ScrollContent>
      {form.discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  name: { flex: 1 },
  addition: { gap: SPACING.sm, marginTop: SORTABLE_ROW_GAP },
});
