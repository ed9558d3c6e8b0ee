import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createFakeBilling } from '@/dev/billing.fake';
import { drawnMenus } from '@/dev/drawnMenus';
import { MenusContext } from '@/src/context/menus';
import { ServicesContext } from '@/src/context/services';
import { createAccess } from '@/src/services/access/access';
import { createServices } from '@/src/services/services';
import { createStore } from '@/src/services/storage/store';
import { settle } from './actions';
import { createFakeAudio } from './audio.fake';
import { createFakeAudioFiles } from './audioFiles.fake';
import { createFakeKeychain } from './keychain.fake';
import { createFakeSharing } from './sharing.fake';
import { createFakeStorage } from './storage.fake';
import { createFakeTapeDeck } from './tapeDeck.fake';

const WINDOWS = {
  ipad: { width: 1180, height: 820, scale: 2, fontScale: 1 },
  iphone: { width: 390, height: 844, scale: 3, fontScale: 1 },
};

/**
 * Starts the app on its real routes, at `url`, and returns the fakes that it was handed.
 * `install` is 'unlocked', 'fresh' or `{ trialDaysUsed }`.
 */
export async function launch(
  url = '/',
  {
    device = 'ipad',
    storage = createFakeStorage(),
    audio = createFakeAudio(),
    audioFiles = createFakeAudioFiles(),
    install = 'unlocked',
    keychain = createFakeKeychain(install),
    billing = createFakeBilling(),
    menus = drawnMenus,
  } = {},
) {
  Dimensions.set({ window: WINDOWS[device], screen: WINDOWS[device] });
  const services = createServices({
    access: createAccess(billing, keychain),
    audio,
    audioFiles,
    tapeDeck: createFakeTapeDeck(audioFiles),
    sharing: createFakeSharing(),
    store: createStore(storage),
  });

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <MenusContext value={menus}>{children}</MenusContext>
      </ServicesContext>
    ),
  });
  await settle();
  return { ...services, billing, keychain, storage };
}

/** From landscape to portrait, or back. */
export async function turnDevice() {
  const { width, height, ...scales } = Dimensions.get('window');
  const turned = { ...scales, width: height, height: width };
  act(() => Dimensions.set({ window: turned, screen: turned }));
  await settle();
}
