import { createAudioEngine } from '../createAudioEngine';
import { createFakeContext } from './fakeContext';

export function pass(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** A step of the device that takes a second. */
export function slowly(result?) {
  return () => new Promise((resolve) => setTimeout(resolve, 1000, result));
}

/** The real engine on a fake device, under fresh fake timers. */
export function createRig(sampleRate = 48_000) {
  jest.useFakeTimers();
  const contexts = [];
  const device = {
    mode: null,
    activate: jest.fn(async (mode) => {
      device.mode = mode;
    }),
    async deactivate() {
      device.mode = null;
    },
    createContext() {
      contexts.push(createFakeContext(sampleRate));
      return contexts.at(-1);
    },
    onInterrupted(listener) {
      device.interrupt = listener;
    },
  };
  const microphone = {
    openCount: 0,
    requestPermission: jest.fn(async () => true),
    start: jest.fn(async (hear, lose) => {
      Object.assign(microphone, { hear, lose });
      await slowly()();
      microphone.openCount += 1;
      return {
        async stop() {
          microphone.openCount -= 1;
        },
      };
    }),
  };
  const engine = createAudioEngine({ device, microphone });
  const failures = [];
  engine.onFailed((message) => failures.push(message));
  return { engine, device, microphone, contexts, failures, heard: () => contexts.at(-1).render() };
}
