import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => true,
  // The packaged mock lacks these, and react-native-sortables uses them.
  LayoutAnimationConfig: ({ children }: { children: unknown }) => children,
  isSharedValue: (value: unknown) => typeof value === 'object' && value !== null && 'value' in value,
  useFrameCallback: () => ({ setActive: () => undefined }),
  isWorkletFunction: () => false,
  // The packaged mock returns a new object on each render, which a ref must not.
  useAnimatedRef: () => jest.requireActual<typeof import('react')>('react').useRef(null),
  makeMutable: (value: unknown) => ({ value, modify: () => undefined }),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is given a phone-sized viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});

// Without layout, a sortable grid never reports that it has positioned its rows.
jest.mock('react-native-sortables', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-sortables'),
  useCommonValuesContext: () => ({ usesAbsoluteLayout: { get: () => true } }),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual<object>('../fakes/FakeModal'));
