import { useStore } from 'zustand';
import { Routes } from '../constants/routes.js';
import { instrumentMemory } from '../libs/database/instruments.js';
import { askToKeepStorage } from '../libs/database/keepStorage';
import { createExportFile } from '../libs/export/exportFile';
import { createBluetoothTransport } from '../libs/instrument/bluetooth/transport';
import { keepScreenAwake } from '../libs/instrument/keepScreenAwake.js';
import { createInstrumentSession } from '../libs/instrument/session.js';
import { problemLabel } from '../libs/text/instrumentLabels.js';
import { demoTransport } from './demo.js';
import { navigationRef } from './navigation.js';
import { deliverReading, discardAverage, discardAverageUnlessFrom } from './readings.js';
import { signedInUser, useSession } from './session.js';
import { showToast } from './toasts.js';

const ROUTES_WITH_PROBLEMS = [Routes.scan, Routes.pairing, Routes.run];

const bluetooth = createBluetoothTransport();

export const hasBluetooth = Boolean(bluetooth);
/** A browser lists instruments in a chooser of its own. */
export const hasChooser = Boolean(bluetooth?.choose);

export const instrument = createInstrumentSession({
  transports: { bluetooth, demo: demoTransport },
  memory: instrumentMemory,
  onReading: deliverReading
});

export const useInstrument = () => useStore(instrument.store);

/** For when the Scan tab first shows: starting makes iOS ask for Bluetooth. */
export function startInstrument() {
  instrument.start();
  askToKeepStorage();
}

export function shareFrameLog() {
  const file = createExportFile(signedInUser()?.id ?? 'guest', 'connection-log.txt', 'text/plain');
  file.append(instrument.frameLogText());
  return file.share();
}

/** A failed press of the instrument's button must not leave an old result looking like the new one. */
function announceProblem(state) {
  if (!navigationRef.isReady()) return;
  const isShown =
    state.adapter === 'on' && ROUTES_WITH_PROBLEMS.includes(navigationRef.getCurrentRoute().name);
  if (!isShown) showToast(problemLabel(state));
}

instrument.store.subscribe((state, before) => {
  const { problem, device } = state;
  if (problem && problem !== before.problem) announceProblem(state);
  if (Boolean(device) === Boolean(before.device)) return;
  keepScreenAwake(Boolean(device));
  if (device) discardAverageUnlessFrom(device.serial);
});

useSession.subscribe((session, before) => {
  if (session.status === before.status && session.user?.id === before.user?.id) return;
  instrument.abandon();
  discardAverage();
});
