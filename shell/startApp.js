import { startServices } from '../services/index.js';
import { startWatchLink } from '../watch/services/index.js';
import { AppRoot } from './AppRoot.js';

/** Call at module load: a background launch runs the services without mounting `App`. */
export function startApp(drivers) {
  const servicesPromise = startServices(drivers);
  servicesPromise.then(startWatchLink).catch(console.error);

  function App() {
    return <AppRoot servicesPromise={servicesPromise} />;
  }
  return { App, servicesPromise };
}
