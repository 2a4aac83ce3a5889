import { recognize } from './drivers.js';

/**
 * Keeps the store's `discovering` and `nearby`. `run(transport)` listens, and `run(null)` stops.
 * The problem 'discovery-failed' lasts until the next call.
 */
export function createDiscovery(store) {
  let stopListening = null;

  function onFound({ id, name }) {
    const instrument = recognize(name);
    const { nearby } = store.getState();
    if (!instrument || nearby.some((listed) => listed.id === id)) return;
    store.setState({ nearby: [...nearby, { id, ...instrument }] });
  }

  function onError() {
    run(null);
    store.setState({ problem: 'discovery-failed' });
  }

  function run(transport) {
    if (store.getState().problem === 'discovery-failed') store.setState({ problem: null });
    if (Boolean(transport) === Boolean(stopListening)) return;
    stopListening?.();
    stopListening = transport && transport.discover({ onFound, onError });
    store.setState({ discovering: Boolean(transport) });
  }

  return { run };
}
