import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export const INPUT_PADDING = 14;

/** The outlined box of text inputs and input-shaped buttons. */
export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[styles.border, isFocused && styles.focusedBorder, hasError && styles.errorBorder]} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { minHeight: SIZES.input, flexDirection: 'row', alignItems: 'center' },
  // A separate layer, so that the wider focus border does not move the contents.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.onSurface },
  errorBorder: { borderColor: colors.error },
}));
