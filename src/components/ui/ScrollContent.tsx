import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '@/constants/tokens';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Leaves room for the error message under a focused input. */
const KEYBOARD_CLEARANCE = 56;

/** A screen's scrolling column: margins, a maximum width, and the focused input kept above the keyboard. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
