import { createStore } from 'zustand/vanilla';
import { openConnection } from './connection.js';
import { createDiscovery } from './discovery.js';
import { InstrumentProblem } from './problem.js';
import { createSafeMemory } from './safeMemory.js';

const UNCONNECTED = { connection: 'disconnected', device: null, calibrated: false };
const UNWATCHED = { adapter: 'unknown', nearby: [], problem: null };

/**
 * The app's one instrument: finding it, connecting, calibrating and scanning. Outcomes go to
 * `store`, and accepted readings to `onReading({ reflectance, deviceId, takenAt, origin })`; no
 * method rejects. docs/instrument.md describes the store, `memory` and a transport.
 */
export function createInstrumentSession({ transports, memory: appMemory, onReading }) {
  const store = createStore(() => ({
    source: transports.bluetooth ? 'bluetooth' : 'demo',
    discovering: false,
    activity: 'idle',
    ...UNWATCHED,
    ...UNCONNECTED
  }));
  const { getState, setState } = store;
  const memory = createSafeMemory(appMemory);
  const discovery = createDiscovery(store);
  let started = false;
  let stopWatching = null;
  let discoveryWanted = false;
  let lastUsed = null;
  /** The connection that is open or opening, and whether the user asked for it. */
  let current = null;

  const transport = () => transports[getState().source];

  function syncDiscovery() {
    const { adapter, connection } = getState();
    // Some Android phones fail to connect while they scan.
    const pairing = connection === 'connecting' && current.byUser;
    discovery.run(discoveryWanted && adapter === 'on' && !pairing ? transport() : null);
  }

  function closeCurrent(outcome) {
    current?.close();
    current = null;
    setState({ ...UNCONNECTED, ...outcome });
    syncDiscovery();
  }

  function loseCurrent() {
    if (getState().connection === 'connected') closeCurrent({ problem: 'disconnected' });
    else if (current?.byUser) closeCurrent({ connection: 'failed', problem: 'connect-failed' });
    else if (current) closeCurrent();
  }

  async function connectTo(target, { byUser }) {
    current?.close();
    if (byUser) discovery.run(null);
    const opening = openConnection({
      transport: transport(),
      source: getState().source,
      target,
      memory,
      onChange({ device, calibrated }) {
        lastUsed = device;
        const isNew = getState().connection !== 'connected';
        setState({ device, calibrated, ...(isNew && { connection: 'connected', problem: null }) });
        if (isNew) syncDiscovery();
      },
      // The button's frame also arrives unprompted just after connecting.
      onButton: () => getState().connection === 'connected' && scan({ alreadyMeasured: true }),
      onLost: loseCurrent
    });
    const attempt = { ...opening, id: target.id, byUser };
    current = attempt;
    setState({ ...UNCONNECTED, connection: 'connecting', ...(byUser && { problem: null }) });
    await attempt.setUp().catch(() => current === attempt && loseCurrent());
  }

  function reconnect() {
    const { source, adapter } = getState();
    if (current || adapter !== 'on' || lastUsed?.source !== source) return;
    connectTo(lastUsed, { byUser: false });
  }

  function onAdapter(adapter) {
    if (adapter === getState().adapter) return;
    setState({ adapter, ...(adapter !== 'on' && { nearby: [] }) });
    if (adapter === 'on') reconnect();
    else loseCurrent();
    syncDiscovery();
  }

  function unwatch() {
    stopWatching?.();
    stopWatching = null;
    closeCurrent(UNWATCHED);
  }

  function watch(source) {
    unwatch();
    setState({ source });
    stopWatching = transport().watchAdapter(onAdapter);
  }

  async function perform(activity, work) {
    if (getState().activity !== 'idle') return;
    if (getState().connection !== 'connected') return setState({ problem: 'disconnected' });
    const connection = current;
    setState({ activity, problem: null });
    let outcome = {};
    try {
      await work(connection);
    } catch (error) {
      // A closed connection has had its say, and `onReading` reports its own failures.
      if (error instanceof InstrumentProblem && current === connection) {
        outcome = { problem: error.code };
      }
    }
    setState({ activity: 'idle', ...outcome });
  }

  const scan = (options) =>
    perform('scanning', async (connection) => onReading(await connection.takeReading(options)));

  return {
    store,
    async start() {
      if (started) return;
      started = true;
      const remembered = await memory.lastUsed();
      lastUsed ??= remembered;
      if (!started) return;
      if (stopWatching) reconnect();
      else watch(transports[lastUsed?.source] ? lastUsed.source : getState().source);
    },
    async stop() {
      started = false;
      discoveryWanted = false;
      unwatch();
    },
    async setSource(source) {
      if (transports[source] && (source !== getState().source || !stopWatching)) watch(source);
    },
    requestAccess: () => transport().requestAccess(),
    async recheckAccess() {
      current?.recheckClock();
      await transport().recheckAccess();
    },
    async startDiscovery() {
      discoveryWanted = true;
      if (!getState().discovering) setState({ nearby: [] });
      syncDiscovery();
    },
    async stopDiscovery() {
      discoveryWanted = false;
      syncDiscovery();
    },
    async connect(id) {
      const { adapter, connection, nearby } = getState();
      if (current?.id === id && (current.byUser || connection === 'connected')) return;
      const target = [...nearby, lastUsed].find((candidate) => candidate?.id === id);
      if (target && adapter === 'on') await connectTo(target, { byUser: true });
      else closeCurrent({ connection: 'failed', problem: 'connect-failed' });
    },
    async disconnect() {
      lastUsed = null;
      closeCurrent({ problem: null });
      await memory.forgetLastUsed();
    },
    calibrate: () => perform('calibrating', (connection) => connection.calibrate()),
    scan: () => scan({ alreadyMeasured: false })
  };
}
