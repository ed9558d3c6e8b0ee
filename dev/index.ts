import { Platform } from 'react-native';
import { deviceServices } from '@/src/deviceServices';
import { start } from '@/src/start';
import { browserServices } from './browserServices';

/** From the script that `public/index.html` loads. */
declare function CanvasKitInit(): Promise<unknown>;

if (Platform.OS === 'web') {
  // Skia reads the global as it is imported, which happens when the routes load.
  CanvasKitInit().then((CanvasKit) => {
    Object.assign(globalThis, { CanvasKit });
    start(browserServices());
  });
} else {
  start(deviceServices());
}
