import { useEffect } from 'react';
import { holdSession } from '../stores/sessionHolds.js';

/** While `isHeld`, a sign-in that expires does not close the screen, so that no work is lost. */
export function useSessionHold(isHeld) {
  useEffect(() => (isHeld ? holdSession() : undefined), [isHeld]);
}
