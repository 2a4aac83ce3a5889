import { Routes } from '../constants/routes.js';
import { canNavigateTo, navigationRef } from './navigation.js';
import { acceptScan, scanFromReading } from './scans.js';
import { hideToast } from './toasts.js';

let receivers = [];

async function openAsResult(reading) {
  // Sign-in and a pending deletion have no Result screen, and take no readings.
  if (!canNavigateTo(Routes.result)) return;
  // "Inspection saved" must not linger over the next batch.
  hideToast();
  const scan = scanFromReading(reading);
  await acceptScan(scan);
  navigationRef.navigate(Routes.result, { scan });
}

/** Sends readings to `receiver`, ahead of any earlier one. Returns a function that stops it. */
export function waitForReadings(receiver) {
  receivers = [...receivers, receiver];
  return () => {
    receivers = receivers.filter((other) => other !== receiver);
  };
}

/** Gives a reading to whoever is waiting. With nobody, it becomes a scan and opens Result. */
export const deliverReading = (reading) => (receivers.at(-1) ?? openAsResult)(reading);
