import { AppState } from 'react-native';
import { t } from '../i18n.js';
import { openDatabase } from '../libs/database/connection.js';
import { JobType } from '../libs/database/jobs.js';
import { emptyTrash } from '../libs/database/scans.js';
import { reporting } from '../libs/errors/reportError.js';
import { onTokenExpired } from '../network/client.js';
import { onServerReachable } from '../network/reachability.js';
import { instrument } from './instrument.js';
import { retryJobsNow, startQueue } from './jobs.js';
import { loadLibraryList, showInstalledLibrary } from './libraries.js';
import { loadPreferences } from './preferences.js';
import { checkPremium, stopPremiumChecks } from './premium.js';
import { forgetLatestScan } from './scans.js';
import { expireSession, loadSession, signedInUser, useSession } from './session.js';
import { showToast } from './toasts.js';

export { NewerDatabaseError } from '../libs/database/migrations/index.js';

async function afterDeletion(userId) {
  await Promise.all([loadPreferences(), loadLibraryList()]);
  // A deletion can finish long after its user has left. Whoever has the phone by then carries on.
  if (useSession.getState().user?.id !== userId) return;
  await loadSession();
  showToast(t('Your account and data were deleted'));
}

async function afterJob({ type, subject, userId }) {
  if (type === JobType.downloadLibrary) await showInstalledLibrary(subject);
  if (type === JobType.deleteAccount) await afterDeletion(userId);
}

async function resumeUser() {
  const user = signedInUser();
  // Scans left in the trash stay hidden if this fails, which is no reason to keep the user out.
  if (user) await emptyTrash(user.id).catch(reporting('Emptying the trash'));
  await Promise.all([checkPremium(), retryJobsNow()]);
}

function onAppState(state) {
  if (state !== 'active') return;
  instrument.recheckAccess();
  checkPremium();
  retryJobsNow();
}

/** Loads the stores and starts the background work. Resolves to a function that stops it. */
export async function startApp() {
  await openDatabase();
  await Promise.all([loadSession(), loadPreferences(), loadLibraryList()]);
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
