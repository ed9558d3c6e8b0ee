import { nativeMenus } from './src/components/navigation/nativeMenus';
import { deviceServices } from './src/deviceServices';
import { storeKitBilling } from './src/services/billing/storeKitBilling';
import { start } from './src/start';

start(deviceServices(storeKitBilling), nativeMenus);
