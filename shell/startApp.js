import { startServices } from '../services/index.js';
import { startWatchLink } from '../watch/services/index.js';
import { AppRoot } from './AppRoot.js';

/** Call at module load: a background launch runs the services without mounting `App`. */
export function startApp(drivers) {
  const { getServices, diagnostics } = startServices(drivers, startWatchLink);

  function App() {
    return <AppRoot getServices={getServices} diagnostics={diagnostics} />;
  }
  return { App, getServices };
}
