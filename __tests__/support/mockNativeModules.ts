import 'react-native-gesture-handler/jestSetup';

// The Jest mocks that each native library ships. Factories are lazy, so a test of pure functions
// loads none of them.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// The shipped mock lacks this hook. It is patched here because expo-router's test library loads it too.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const containerLayout = { x: 0, y: 0, width: 390, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => containerLayout,
    measureFirstChildLayout: () => containerLayout,
    measureItemLayout: () => ({ ...containerLayout, height: 80 }),
  };
});

// React Native's own mock never calls `onDismiss`, which iOS does once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./FakeModal'));
