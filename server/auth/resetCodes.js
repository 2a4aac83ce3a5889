import { randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS } from '../../libs/account/credentials.js';
import { passwordIdentity } from '../users.js';
import { hashPassword, verifyPassword } from './passwords.js';

export const RESET_CODE_MINUTES = 30;
const TRIES = 5;

const inGroups = (code) => code.match(/\d{1,4}/g).join(' ');

/** The codes that reset a password. An account has one at a time, which is hashed as a password is. */
export function createResetCodes(database, users) {
  const replace = database.prepare(
    `INSERT OR REPLACE INTO resetCodes
     SELECT id, ?, ?, ? FROM users WHERE provider = :provider AND subject = :subject`
  );
  const spendTry = database.prepare(
    `UPDATE resetCodes SET triesLeft = triesLeft - 1
     WHERE userId = ? AND triesLeft > 0 AND expiresAt > ? RETURNING userId, hash`
  );
  const remove = database.prepare('DELETE FROM resetCodes WHERE userId = :userId AND hash = :hash');

  const spendCode = database.transaction(
    (stored, passwordHash) =>
      remove.run(stored).changes === 1 && users.resetPassword(stored.userId, passwordHash)
  );

  return {
    /** A new code, as it is shown, or null if no account signs in with that address and a password. */
    async issue(email) {
      const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
      const hash = await hashPassword(code);
      const expiresAt = Date.now() + RESET_CODE_MINUTES * 60 * 1000;
      const { changes } = replace.run(hash, expiresAt, TRIES, passwordIdentity(email));
      return changes === 1 ? inGroups(code) : null;
    },

    /** The user with the new password, or false if the code is not that account's current one. */
    async redeem({ email, code, password }) {
      // The try is spent first, so that a burst of guesses cannot pass the limit.
      const stored = spendTry.get(users.findByIdentity(passwordIdentity(email))?.id, Date.now());
      if (!(await verifyPassword(code, stored?.hash))) return false;
      return spendCode(stored, await hashPassword(password));
    }
  };
}
