import { create } from 'zustand';
import { isBeingDeleted, listJobs } from '../libs/database/jobs.js';
import { readSession, writeSession } from '../libs/database/session.js';
import { removeToken, storeToken } from '../network/tokenStore';

/** `{ status, user }`, as readSession describes. A guest keeps the `user` whose token expired. */
export const useSession = create(() => ({ status: 'signedOut', user: null }));

const selectUser = ({ status, user }) => (status === 'signedIn' ? user : null);

/** The signed-in user, or null. */
export const useUser = () => useSession(selectUser);
export const signedInUser = () => selectUser(useSession.getState());

export const loadSession = async () => useSession.setState(await readSession());

async function changeSession(session) {
  await writeSession(session);
  useSession.setState(session);
}

export async function beginSession({ token, user }) {
  await storeToken(user.id, token);
  await changeSession({ status: 'signedIn', user });
}

export const continueAsGuest = () =>
  changeSession({ status: 'guest', user: useSession.getState().user });

async function endSession(session) {
  const { id } = signedInUser();
  await changeSession(session);
  // A queued deletion still needs the token.
  if (!isBeingDeleted(await listJobs(), id)) await removeToken(id);
}

export const signOut = () => endSession({ status: 'signedOut', user: null });

export async function expireSession(userId) {
  const user = signedInUser();
  if (user?.id === userId) await endSession({ status: 'expired', user });
}
