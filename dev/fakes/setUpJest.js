require('react-native-reanimated').setUpTests();

// The default of 1 s is too short while a busy machine loads React Native's lazy modules.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10000 });

// With the default timer, a query would update its components after act() has ended.
require('@tanstack/react-query').notifyManager.setScheduler(callback =>
  Promise.resolve().then(callback),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Fiber's native entry imports these Expo modules. A GLView without a context draws nothing.
jest.mock('expo-gl', () => ({ GLView: () => null }));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-file-system/legacy', () => ({}));

// The preset's Modal never calls onDismiss, which iOS does once the modal has gone.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));
