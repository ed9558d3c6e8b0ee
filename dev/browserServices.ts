import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccess } from '@/src/services/access/access';
import { createAudioEngine } from '@/src/services/audio/createAudioEngine';
import { nativeAudioDevice } from '@/src/services/audio/nativeAudioDevice';
import type { Billing } from '@/src/services/billing/billing';
import { createServices, type Services } from '@/src/services/services';
import { createStore } from '@/src/services/storage/store';
import { browserAudioFiles } from './browserAudioFiles';
import { browserKeychain } from './browserKeychain';
import { browserMicrophone } from './browserMicrophone';
import { browserSharing } from './browserSharing';
import { browserTapeDeck } from './browserTapeDeck';

/** The real services where their libraries run in a browser, and stand-ins for the rest. */
export function browserServices(billing: Billing): Services {
  return createServices({
    access: createAccess(billing, browserKeychain),
    audio: createAudioEngine({ device: nativeAudioDevice, microphone: browserMicrophone }),
    audioFiles: browserAudioFiles,
    tapeDeck: browserTapeDeck,
    sharing: browserSharing,
    store: createStore(AsyncStorage),
  });
}
