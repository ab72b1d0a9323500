require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Fiber's native entry imports these Expo modules. A GLView without a context draws nothing.
jest.mock('expo-gl', () => ({ GLView: () => null }));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-file-system/legacy', () => ({}));
