import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { MenusContext, type Menus } from './context/menus';
import { ServicesContext } from './context/services';
import type { Services } from './services/services';

const routes = require.context('../app');

export function start(services: Services, menus: Menus): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <MenusContext value={menus}>
          <ExpoRoot context={routes} />
        </MenusContext>
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
