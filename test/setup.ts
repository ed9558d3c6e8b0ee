jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The router installs Reanimated's mock, which lacks useFrameCallback.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// A device runs work for the UI thread promptly and in order. Under Jest each job would wait on a
// fake timer, where it can be overtaken by a later job, or lost at the end of a test.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnUI: (worklet, ...args) => Promise.resolve().then(() => worklet(...args)),
}));

// React Native's preset makes this a mock, which records each of React's millions of calls.
performance.now = Date.now;
