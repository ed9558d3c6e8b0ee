import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeBilling } from '@/dev/billing.fake';
import { deviceServices } from '@/src/deviceServices';
import type { Services } from '@/src/services/services';
import { resetAudioApi } from './audioApi.mock';
import { resetIos } from './system';

jest.mock('react-native-audio-api', () => jest.requireActual('./audioApi.mock').audioApi);
jest.mock('expo-audio', () => jest.requireActual('./expoAudio.mock').expoAudio);
jest.mock('expo-file-system', () => jest.requireActual('./files.mock').fileSystem);
jest.mock('expo-document-picker', () => jest.requireActual('./files.mock').documentPicker);

/**
 * The release's own services, under fake timers, over mocks of the native libraries. Each mock names
 * the source files that it follows. `failures` collects what the user would be told.
 */
export async function startNativeServices(): Promise<Services & { failures: string[] }> {
  jest.useFakeTimers();
  resetIos();
  resetAudioApi();
  await AsyncStorage.clear();
  const services = deviceServices(createFakeBilling());
  await services.store.load();

  const failures: string[] = [];
  services.audio.onFailed((message) => failures.push(message));
  services.intake.onFailed((message) => failures.push(message));
  return { ...services, failures };
}

export function pass(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
