jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The router installs Reanimated's mock, which lacks useFrameCallback.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
