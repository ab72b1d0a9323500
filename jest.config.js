const packagesToTransform = [
  '(jest-)?react-native',
  '@hookform',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@react-three',
  '@reduxjs',
  '@shopify',
  '@expo',
  'expo',
  'immer',
  'react-redux',
  'three',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.js'],
  testTimeout: 30000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/fakes/setUpJest.js'],
  moduleNameMapper: {
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    '^@react-three/fiber$': '@react-three/fiber/native',
  },
  transform: {
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesToTransform.join('|')}))`,
  ],
};
