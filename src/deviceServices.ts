import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccess } from './services/access/access';
import { deviceKeychain } from './services/access/deviceKeychain';
import { nativeAudioFiles } from './services/analyses/nativeAudioFiles';
import { nativeTapeDeck } from './services/analyses/nativeTapeDeck';
import { createAudioEngine } from './services/audio/createAudioEngine';
import { nativeAudioDevice } from './services/audio/nativeAudioDevice';
import { nativeMicrophone } from './services/audio/nativeMicrophone';
import type { Billing } from './services/billing/billing';
import { createServices, type Services } from './services/services';
import { systemSharing } from './services/sharing/systemSharing';
import { createStore } from './services/storage/store';

/** The real services of an iPad or iPhone. Only the entry points call this. */
export function deviceServices(billing: Billing): Services {
  return createServices({
    access: createAccess(billing, deviceKeychain),
    audio: createAudioEngine({ device: nativeAudioDevice, microphone: nativeMicrophone }),
    audioFiles: nativeAudioFiles,
    tapeDeck: nativeTapeDeck,
    sharing: systemSharing,
    store: createStore(AsyncStorage),
  });
}
