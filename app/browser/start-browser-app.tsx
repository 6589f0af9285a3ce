import { registerRootComponent } from 'expo';
import { AppRoot } from '../src/app-root';
import type { Services } from '../src/services/services';

const SPECTATOR_PATH = /^\/(follow|tv)\/./;
const spectatorRouteModules = require.context('./spectator-routes');

/**
 * A spectator's link starts from the entry bundle alone. Every other path also loads the players' bundle, which holds
 * all remaining screens. Keep this the only `import()`: Expo loads the modules that two split bundles share on every page.
 */
export async function startBrowserApp(services: Services): Promise<void> {
  if (SPECTATOR_PATH.test(window.location.pathname)) {
    registerRootComponent(() => <AppRoot services={services} context={spectatorRouteModules} />);
  } else {
    const { startApp } = await import('../src/start-app');
    startApp(services);
  }
}
