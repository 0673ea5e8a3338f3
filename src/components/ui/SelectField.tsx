import { Picker } from '@react-native-picker/picker';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormField, type FormFieldProps } from './FormField';
import { InputButton } from './InputButton';

interface SelectFieldProps<Value extends string> extends FormFieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Displayed instead of the option whose value is the empty string. */
  placeholder?: string;
  onChange: (value: Value) => void;
  /** A button beside the input. */
  accessory?: ReactNode;
}

/** A single selection in the platform's picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, placeholder = 'Choose', onChange, accessory, ...fieldProps } = props;
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={props.label}
      prompt={props.label}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      itemStyle={{ color: colors.onSurface }}
      style={!isWheel && styles.transparentPicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  const openSheet = (): void => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <FormField {...fieldProps}>
      <View style={styles.row}>
        <View style={styles.input}>
          <InputButton
            label={props.label}
            valueText={value === '' ? undefined : options.find((option) => option.value === value)?.label}
            placeholder={placeholder}
            hasError={props.error !== undefined}
            trailingIcon="arrow-drop-down"
            onPress={isWheel ? openSheet : undefined}
          />
          {!isWheel && <View style={StyleSheet.absoluteFill}>{picker}</View>}
        </View>
        {accessory}
      </View>
      {isWheel && (
        <BottomSheet
          title={props.label}
          isVisible={isSheetVisible}
          onClose={closeSheet}
          isScrollable={false}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          {picker}
        </BottomSheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1 },
  // The native picker receives the touch and the screen reader's focus, above the themed button.
  transparentPicker: { width: '100%', height: '100%', opacity: 0.011 },
});
