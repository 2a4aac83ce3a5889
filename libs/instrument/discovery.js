import { recognize } from './drivers.js';

const PROBLEMS = ['discovery-failed', 'location-off'];

/**
 * Keeps the store's `discovering` and `nearby`. `run(transport)` listens, and `run(null)` stops.
 * A failure's problem lasts until the next call.
 */
export function createDiscovery(store) {
  let stopListening = null;

  function onFound({ id, name }) {
    const instrument = recognize(name);
    const { nearby } = store.getState();
    if (!instrument || nearby.some((listed) => listed.id === id)) return;
    store.setState({ nearby: [...nearby, { id, ...instrument }] });
  }

  function onError(problem) {
    run(null);
    store.setState({ problem });
  }

  function run(transport) {
    if (PROBLEMS.includes(store.getState().problem)) store.setState({ problem: null });
    if (Boolean(transport) === Boolean(stopListening)) return;
    stopListening?.();
    stopListening = transport && transport.discover({ onFound, onError });
    store.setState({ discovering: Boolean(transport) });
  }

  return { run };
}
