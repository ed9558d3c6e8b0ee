jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The router installs Reanimated's mock, which lacks useFrameCallback.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// A device runs work for the UI thread in order. Under Jest each job gets a timer of its own, and
// a fake timer that is set from inside another fires late, so a later job could overtake it.
jest.mock('react-native-worklets', () => {
  const jobs = [];
  return {
    ...jest.requireActual('react-native-worklets'),
    scheduleOnUI(worklet, ...args) {
      jobs.push(() => worklet(...args));
      setTimeout(() => jobs.splice(0).forEach((job) => job()), 0);
    },
  };
});
