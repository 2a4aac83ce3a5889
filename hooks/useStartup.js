import { t } from '../i18n.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../components/ui/Toasts.js';
import { openDatabase } from '../libs/database/connection.js';
import { JobType } from '../libs/database/jobs.js';
import { emptyTrash } from '../libs/database/scans.js';
import { onTokenExpired } from '../network/client.js';
import { onServerReachable } from '../network/reachability.js';
import { instrument } from './useInstrument.js';
import { retryJobsNow, startQueue } from './useJobs.js';
import { forgetLatestScan } from './useLatestScan.js';
import { loadPreferences } from './usePreferences.js';
import { checkPremium, stopPremiumChecks } from './usePremium.js';
import { expireSession, loadSession, signedInUser, useSession } from './useSession.js';
import { loadShelf, shelveLibrary } from './useShelf.js';

async function afterDeletion(userId) {
  await Promise.all([loadPreferences(), loadShelf()]);
  // A deletion can finish long after its user has left. Whoever has the phone by then carries on.
  if (useSession.getState().user?.id !== userId) return;
  await loadSession();
  showToast(t('Your account and data were deleted'));
}

async function afterJob({ type, subject, userId }) {
  if (type === JobType.downloadLibrary) await shelveLibrary(subject);
  if (type === JobType.deleteAccount) await afterDeletion(userId);
}

async function resumeUser() {
  const user = signedInUser();
  // Scans left in the trash stay hidden if this fails, which is no reason to keep the user out.
  if (user) await emptyTrash(user.id).catch(() => {});
  await Promise.all([checkPremium(), retryJobsNow()]);
}

function onAppState(state) {
  if (state !== 'active') return;
  instrument.recheckAccess();
  checkPremium();
  retryJobsNow();
}

/** Loads the stores and starts the background work. Resolves to a function that stops it. */
async function startApp() {
  await openDatabase();
  await Promise.all([loadSession(), loadPreferences(), loadShelf()]);
  onTokenExpired(expireSession);
  const queue = startQueue(afterJob);
  await resumeUser();
  instrument.start();

  const appState = AppState.addEventListener('change', onAppState);
  const stops = [
    queue.stop,
    stopPremiumChecks,
    instrument.stop,
    () => appState.remove(),
    onServerReachable(retryJobsNow),
    useSession.subscribe((session, before) => {
      if (session.status === before.status && session.user?.id === before.user?.id) return;
      forgetLatestScan();
      resumeUser();
    })
  ];
  return () => stops.forEach((stop) => stop());
}

/** `{ ready, error }`. Screens may show once it is ready. */
export function useStartup() {
  const [state, setState] = useState({ ready: false, error: null });
  useEffect(() => {
    const started = startApp();
    started.then(
      () => setState({ ready: true, error: null }),
      (error) => setState({ ready: false, error })
    );
    return () => {
      started.then(
        (stop) => stop(),
        () => {}
      );
    };
  }, []);
  return state;
}
