import { registerRootComponent } from 'expo';
import { AppRoot } from './app-root';
import type { Services } from './services/services';

const routeModules = require.context('./routes');

export function startApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} context={routeModules} />);
}
