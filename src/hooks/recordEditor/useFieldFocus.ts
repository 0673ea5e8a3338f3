import { type RefObject, useMemo, useRef } from 'react';
import type { TextInput, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/tokens';

export interface FieldFocus {
  registerRow: (fieldId: string, row: View | null) => void;
  registerInput: (fieldId: string, input: TextInput | null) => void;
  focusInput: (fieldId: string) => void;
  scrollToField: (fieldId: string) => void;
}

interface FieldFocusResult {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view at the top of the scrolling contents that contains the rows. */
  contentRef: RefObject<View | null>;
  /** Keeps its identity across renders. */
  fieldFocus: FieldFocus;
}

/** Moves the keyboard focus and the scroll position between the fields of a form. */
export function useFieldFocus(): FieldFocusResult {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const rowsRef = useRef(new Map<string, View | null>());
  const inputsRef = useRef(new Map<string, TextInput | null>());

  const fieldFocus = useMemo<FieldFocus>(
    () => ({
      registerRow: (fieldId, row) => void rowsRef.current.set(fieldId, row),
      registerInput: (fieldId, input) => void inputsRef.current.set(fieldId, input),
      focusInput: (fieldId) => inputsRef.current.get(fieldId)?.focus(),
      scrollToField: (fieldId) => {
        if (!contentRef.current) return;
        rowsRef.current
          .get(fieldId)
          ?.measureLayout(contentRef.current, (_left, top) =>
            scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.lg) }),
          );
      },
    }),
    [],
  );

  return { scrollRef, contentRef, fieldFocus };
}
