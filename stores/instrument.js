import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { Routes } from '../constants/routes.js';
import { instrumentMemory } from '../libs/database/instruments.js';
import { createBluetoothTransport } from '../libs/instrument/bluetooth/transport';
import { createDemoTransport } from '../libs/instrument/demo/transport.js';
import { createInstrumentSession } from '../libs/instrument/session.js';
import { problemLabel } from '../libs/text/instrumentLabels.js';
import { navigationRef } from './navigation.js';
import { deliverReading } from './readings.js';
import { showToast } from './toasts.js';

const bluetooth = createBluetoothTransport();
const demo = createDemoTransport();

export const hasBluetooth = Boolean(bluetooth);
export const demoPanel = demo.panel;

export const instrument = createInstrumentSession({
  transports: { bluetooth, demo },
  memory: instrumentMemory,
  onReading: deliverReading
});

// Scan and Pairing show a problem themselves while Bluetooth is on. Elsewhere, a failed press of the
// instrument's button must not leave the old result looking like the new one.
instrument.store.subscribe(({ problem, adapter }, before) => {
  if (!problem || problem === before.problem || !navigationRef.isReady()) return;
  const showsProblems = [Routes.scan, Routes.pairing];
  if (adapter !== 'on' || !showsProblems.includes(navigationRef.getCurrentRoute().name)) {
    showToast(problemLabel(problem));
  }
});

export const useInstrument = () => useStore(instrument.store);
export const useDemoPanel = () => useStore(demoPanel.store);
export const useDemoSamples = () =>
  useQuery({ queryKey: ['demoSamples'], queryFn: demoPanel.loadSamples });
