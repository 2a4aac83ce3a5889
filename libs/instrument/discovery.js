import { recognize } from './drivers.js';

/** Keeps the store's `discovering` and `nearby`. `run(transport)` listens; `run(null)` stops. */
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
    if (store.getState().adapter === 'on') store.setState({ problem: 'discovery-failed' });
  }

  function run(transport) {
    if (Boolean(transport) === Boolean(stopListening)) return;
    stopListening?.();
    stopListening = transport && transport.discover({ onFound, onError });
    const recovered = transport && store.getState().problem === 'discovery-failed';
    store.setState({ discovering: Boolean(transport), ...(recovered && { problem: null }) });
  }

  return { run };
}
