import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput } from 'react-native';

import { SORTABLE_ROW_GAP } from '@/components/reorder/SortableList';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';

interface ScrollRequest {
  index: number;
  focusesLabel: boolean;
}

interface FieldScrolling {
  /** Scrolls to the field that is being expanded. */
  scrollToField: (request: ScrollRequest) => void;
  measureList: (event: LayoutChangeEvent) => void;
  measureHeader: (event: LayoutChangeEvent) => void;
  /** For the label input of the expanded field. */
  labelInputRef: RefObject<TextInput | null>;
}

/** One field is expanded at a time, so its offset follows from the height of a collapsed field. */
export function useFieldScrolling(scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>): FieldScrolling {
  const listOffsetRef = useRef(0);
  const headerHeightRef = useRef(0);
  const labelInputRef = useRef<TextInput>(null);
  const [request, setRequest] = useState<ScrollRequest | null>(null);

  useEffect(() => {
    if (!request) return;
    // The sortable list positions its rows after it has measured them.
    const timer = setTimeout(() => {
      const rowsHeight = request.index * (headerHeightRef.current + SORTABLE_ROW_GAP);
      scrollRef.current?.scrollTo({ y: listOffsetRef.current + rowsHeight });
      if (request.focusesLabel) labelInputRef.current?.focus();
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [request, scrollRef]);

  const measureList = (event: LayoutChangeEvent): void => {
    listOffsetRef.current = event.nativeEvent.layout.y;
  };
  const measureHeader = useCallback((event: LayoutChangeEvent) => {
    headerHeightRef.current = event.nativeEvent.layout.height;
  }, []);

  return { scrollToField: setRequest, measureList, measureHeader, labelInputRef };
}
