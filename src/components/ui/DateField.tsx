import dayjs from 'dayjs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePlatform } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDateTime, formatDay, toDateTimeValue, toDayValue, toLocalDate } from '@/domain/values/dates';
import type { DatePickerMode } from '@/platform/pickers';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';
import { InputButton } from './InputButton';

interface DateFieldProps extends FormFieldProps {
  mode: DatePickerMode;
  /** A stored day or date-time value. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

const MODES = {
  date: {
    icon: 'event',
    placeholder: 'Choose a date',
    style: 'full',
    format: formatDay,
    toValue: toDayValue,
  },
  dateTime: {
    icon: 'schedule',
    placeholder: 'Choose a date and time',
    style: 'long',
    format: formatDateTime,
    toValue: toDateTimeValue,
  },
} as const;

export function DateField({ mode, value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { clock, datePicker, locale } = usePlatform();
  const { colors, isDark } = useTheme();
  const [sheetDate, setSheetDate] = useState(() => new Date(clock.getTimeMs()));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, placeholder, style, format, toValue } = MODES[mode];

  // A system dialog is outside the React tree, so it would otherwise stay on screen after a relock.
  const dialogControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => dialogControllerRef.current?.abort(), []);

  const applyDate = (date: Date | null): void => {
    setIsSheetVisible(false);
    // Confirming the same minute keeps the recorded offset, and the seconds that Android's dialog zeroes.
    const isUnchanged = value !== undefined && dayjs(date).isSame(toLocalDate(value), 'minute');
    if (date && !isUnchanged) onChange(toValue(date));
  };

  const openPicker = (): void => {
    Keyboard.dismiss();
    const date = value === undefined ? new Date(clock.getTimeMs()) : toLocalDate(value);
    if (datePicker.kind === 'dialog') {
      dialogControllerRef.current = new AbortController();
      void datePicker.open(mode, date, dialogControllerRef.current.signal).then(applyDate);
      return;
    }
    setSheetDate(date);
    setIsSheetVisible(true);
  };

  const canClear = value !== undefined && !fieldProps.isRequired;
  return (
    <FormField {...fieldProps}>
      <InputButton
        label={fieldProps.label}
        icon={icon}
        placeholder={placeholder}
        valueText={value === undefined ? undefined : format(value, style, locale)}
        hasError={fieldProps.error !== undefined}
        onPress={openPicker}
        trailing={
          canClear && (
            <IconButton
              variant="muted"
              icon="close"
              label={`Clear ${fieldProps.label}`}
              onPress={() => onChange(undefined)}
            />
          )
        }
      />
      {datePicker.kind === 'inline' && (
        <BottomSheet
          title={fieldProps.label}
          isVisible={isSheetVisible}
          onClose={() => applyDate(null)}
          footer={<Button label="Done" onPress={() => applyDate(sheetDate)} />}
        >
          <View style={styles.picker}>
            <datePicker.View
              mode={mode}
              value={sheetDate}
              accentColor={colors.primary}
              isDark={isDark}
              onChange={setSheetDate}
            />
          </View>
        </BottomSheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
