import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useCardColumnCount } from '@/hooks/useCardColumnCount';

test.each([
  { width: 320, fontScale: 1, maxGridWidth: undefined, expectedCount: 2 },
  { width: 320, fontScale: 1.3, maxGridWidth: undefined, expectedCount: 1 },
  { width: 390, fontScale: 1.3, maxGridWidth: undefined, expectedCount: 2 },
  { width: 390, fontScale: 2, maxGridWidth: undefined, expectedCount: 1 },
  { width: 834, fontScale: 1, maxGridWidth: undefined, expectedCount: 4 },
  { width: 1366, fontScale: 2, maxGridWidth: 640, expectedCount: 2 },
])(
  'width $width, fontScale $fontScale and maxGridWidth $maxGridWidth give $expectedCount columns',
  ({ width, fontScale, maxGridWidth, expectedCount }) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    const { result } = renderHook(() => useCardColumnCount(maxGridWidth));

    expect(result.current).toBe(expectedCount);
  },
);
