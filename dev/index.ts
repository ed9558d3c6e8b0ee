import { Platform } from 'react-native';
import { nativeMenus } from '@/src/components/navigation/nativeMenus';
import { deviceServices } from '@/src/deviceServices';
import { deviceKeychain } from '@/src/services/access/deviceKeychain';
import { start } from '@/src/start';
import { createFakeBilling } from './billing.fake';
import { loadBrowserAudio } from './browserAudioFiles';
import { focusStackedSheets, keepFocusOnReturn } from './browserFocus';
import { browserKeychain } from './browserKeychain';
import { takeAddressAsLink } from './browserLink';
import { browserServices } from './browserServices';
import { addControls, addDevMenu } from './controls';
import { drawnMenus } from './drawnMenus';
import { keychainText, type Install } from './install';

/** From the script that `public/index.html` loads. */
declare function CanvasKitInit(): Promise<unknown>;

/** Set by `screenshots/browser.mjs`, before the page loads. */
declare const sesquiInstall: Install | undefined;

const billing = createFakeBilling();

if (Platform.OS === 'web') {
  if (typeof sesquiInstall !== 'undefined' && browserKeychain.read() === null) {
    browserKeychain.write(keychainText(sesquiInstall));
  }
  focusStackedSheets();
  keepFocusOnReturn();
  const services = browserServices(billing);
  addControls(services.access, billing, browserKeychain);
  // Skia reads the global as it is imported, which happens when the routes load.
  Promise.all([CanvasKitInit(), loadBrowserAudio().catch(console.warn)]).then(([CanvasKit]) => {
    Object.assign(globalThis, { CanvasKit });
    takeAddressAsLink();
    start(services, drawnMenus);
  });
} else {
  const services = deviceServices(billing);
  addDevMenu(addControls(services.access, billing, deviceKeychain));
  start(services, nativeMenus);
}
