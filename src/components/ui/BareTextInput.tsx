import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/tokens';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` that fills a row. Its container draws the border and the focus state. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS takes the caret's colour from this; on Android it would be an opaque highlight.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
