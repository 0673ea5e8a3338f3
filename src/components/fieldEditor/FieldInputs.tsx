import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchMark } from '@/components/ui/SelectionRows';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import { FIELD_TYPE_DEFINITIONS, isChoiceField } from '@/domain/fieldTypes';
import type { FieldActions } from '@/hooks/fieldEditor/useFieldActions';
import type { FieldErrors } from '@/hooks/fieldEditor/useLibraryForm';
import { type Field, FIELD_TYPES } from '@/types/field';
import type { EditedField } from '@/types/libraryForm';

import { OptionsEditor } from './OptionsEditor';

export interface FieldInputsProps extends FieldErrors {
  field: EditedField;
  index: number;
  /** The field as it is saved; undefined for a new field. */
  storedField: Field | undefined;
  actions: FieldActions;
  labelInputRef: Ref<TextInput>;
}

const TYPE_OPTIONS = FIELD_TYPES.map((type) => ({ value: type, label: FIELD_TYPE_DEFINITIONS[type].label }));
const MIN_INPUT_WIDTH = 150;

/** The contents of an expanded field card. */
export function FieldInputs(props: FieldInputsProps): ReactElement {
  const { field, index, storedField, actions, labelInputRef, labelError, optionsError } = props;
  const { haptics } = usePlatform();
  const inputStyle = { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * useWindowDimensions().fontScale };
  const isRetyped = storedField !== undefined && storedField.type !== field.type;

  const toggleRequired = (): void => {
    haptics.playSelection();
    actions.updateField(field.id, { required: !field.required });
  };

  return (
    <View style={styles.inputs}>
      <View style={styles.inputLine}>
        <TextField
          ref={labelInputRef}
          label="Label"
          enterKeyHint="done"
          value={field.label}
          error={labelError}
          onChangeText={(label) => actions.updateField(field.id, { label })}
          style={inputStyle}
        />
        <SelectField
          label="Type"
          options={TYPE_OPTIONS}
          value={field.type}
          hint={isRetyped ? `Was ${FIELD_TYPE_DEFINITIONS[storedField.type].label}` : undefined}
          onChange={(type) => actions.changeFieldType(field.id, type)}
          style={inputStyle}
        />
      </View>
      {isChoiceField(field) && (
        <OptionsEditor
          options={field.options}
          storedField={storedField}
          error={optionsError}
          onChange={(options) => actions.updateField(field.id, { options })}
        />
      )}
      <View style={styles.footer}>
        {field.type !== 'checkbox' && (
          <Touchable
            role="switch"
            aria-label="Required"
            aria-checked={field.required}
            onPress={toggleRequired}
            style={styles.switch}
          >
            <SwitchMark isOn={field.required} />
            <AppText>Required</AppText>
          </Touchable>
        )}
        <Button
          label="Remove"
          accessibilityLabel="Remove field"
          icon="delete-outline"
          variant="destructive"
          isCompact
          onPress={() => actions.removeField(field, index)}
          style={styles.remove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: SPACING.sm },
  inputLine: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  switch: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  remove: { marginStart: 'auto', marginEnd: -SPACING.sm },
});
