import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { formatPlainNumber, parseNumber } from '@/domain/values/numberText';
import type { Locale } from '@/types/locale';

interface NumberFieldProps extends TextFieldProps {
  /** The text as typed; read it with `parseNumber`. */
  value: string;
  onChangeText: (text: string) => void;
}

/** Text with any separator other than the locale's decimal one can be read in two ways. */
function getInterpretationHint(text: string, locale: Locale): string | undefined {
  const number = parseNumber(text, locale);
  const isAmbiguous = /[.,'’\s]/.test(text.trim().replace(locale.decimalSeparator, ''));
  return number !== null && isAmbiguous ? `Read as ${formatPlainNumber(number, locale)}` : undefined;
}

function toggleSign(text: string): string {
  const trimmedText = text.trim();
  return /^[-−]/.test(trimmedText) ? trimmedText.slice(1) : `-${trimmedText.replace(/^\+/, '')}`;
}

/** A number input. It has a sign button, since iOS's decimal pad and some Android keypads have no minus key. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const locale = useLocale();
  return (
    <TextField
      keyboardType={Platform.OS === 'ios' ? 'decimal-pad' : 'numeric'}
      autoCorrect={false}
      hint={getInterpretationHint(value, locale)}
      trailing={
        <Touchable
          aria-label={`Switch sign of ${label}`}
          onPress={() => onChangeText(toggleSign(value))}
          style={styles.sign}
        >
          <AppText variant="label" color="onSurfaceVariant">
            +/−
          </AppText>
        </Touchable>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sign: {
    minWidth: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
