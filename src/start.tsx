import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from './context/services';
import type { Services } from './services/services';

const routes = require.context('../app');

export function start(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
