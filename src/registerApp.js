import { registerRootComponent } from 'expo';

import { App } from './App';
import { startRuntime } from './startRuntime';

/**
 * @param {import('./services/types').Services} services
 * @param {{ Wrapper?: import('react').ComponentType }} [options] `Wrapper` surrounds the screens,
 *   inside the store's provider.
 */
export function registerApp(services, { Wrapper } = {}) {
  const { store } = startRuntime(services);
  registerRootComponent(() => (
    <App services={services} store={store} Wrapper={Wrapper} />
  ));
}
