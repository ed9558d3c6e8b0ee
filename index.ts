import { deviceServices } from './src/deviceServices';
import { start } from './src/start';

start(deviceServices());
