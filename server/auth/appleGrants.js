import pLimit from 'p-limit';
import { scrubDeletedRows } from '../database.js';
import { openAppleApi } from './appleApi.js';

const RETRY_MS = 10 * 60 * 1000;

/**
 * Keeps what it takes to revoke a user's Apple sign-in, where a key is set up. Deleting the account
 * moves that to a list, which is tried until Apple confirms. Neither waits for an Apple that is down.
 */
export async function openAppleGrants(database, { appleKey, appleAuthUrl }, warn) {
  const apple = appleKey && (await openAppleApi(appleKey, appleAuthUrl));
  const update = database.prepare('UPDATE users SET appleGrant = ? WHERE id = ? RETURNING *');
  const selectPending = database.prepare('SELECT appleGrant FROM appleGrantsToRevoke').pluck();
  const deletePending = database.prepare('DELETE FROM appleGrantsToRevoke WHERE appleGrant = ?');
  const inTurn = pLimit(1);

  async function revoke(grant) {
    try {
      await apple.revoke(JSON.parse(grant));
      deletePending.run(grant);
      scrubDeletedRows(database);
    } catch (error) {
      warn(`A deleted account's Apple sign-in is not revoked yet: ${error.message}`);
    }
  }

  function revokePending() {
    if (apple) inTurn(() => Promise.all(selectPending.all().map(revoke)));
  }

  const timer = setInterval(revokePending, RETRY_MS).unref();
  revokePending();

  return {
    revokePending,

    /** The stored user, with the grant of this sign-in if that can be had. */
    async keep(user, identity, authorizationCode) {
      if (!apple || identity.provider !== 'apple' || !authorizationCode) return user;
      try {
        const grant = await apple.fetchGrant(identity, authorizationCode);
        return update.get(JSON.stringify(grant), user.id) ?? user;
      } catch (error) {
        warn(`Apple gave no token with which to revoke a sign-in: ${error.message}`);
        return user;
      }
    },

    stop() {
      clearInterval(timer);
      inTurn.clearQueue();
      return inTurn(() => {});
    }
  };
}
