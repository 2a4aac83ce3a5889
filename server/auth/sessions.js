import { randomBytes, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { signInRequired } from '../errors.js';
import { describeUser } from '../users.js';

const ALGORITHM = 'HS256';

function loadSecret(database) {
  database.prepare("INSERT OR IGNORE INTO secrets VALUES ('token', ?)").run(randomBytes(32));
  return database.prepare("SELECT value FROM secrets WHERE name = 'token'").pluck().get();
}

/**
 * Signed bearer tokens. The server stores none, so a refresh whose reply is lost can be repeated,
 * and all of an account's tokens end with the account. `graceSeconds` admits an expired token.
 */
export function createSessions({ database, users, tokenTtlSeconds }) {
  const secret = loadSecret(database);

  /** The user id in the request's token, whether or not that account still exists, or a 401. */
  async function readUserId(request, graceSeconds = 0) {
    const token = request.headers.authorization?.replace(/^Bearer +/i, '');
    try {
      const options = { algorithms: [ALGORITHM], clockTolerance: graceSeconds };
      return (await jwtVerify(token, secret, options)).payload.sub;
    } catch {
      throw signInRequired();
    }
  }

  /** The stored user whose token the request bears, or a 401. */
  async function requireUser(request, graceSeconds) {
    const user = users.findById(await readUserId(request, graceSeconds));
    if (!user) throw signInRequired();
    return user;
  }

  /** The reply to a sign-in: `{ token, user }`. */
  async function open(user) {
    const token = await new SignJWT()
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(user.id)
      .setJti(randomUUID())
      .setExpirationTime(Math.ceil(Date.now() / 1000) + tokenTtlSeconds)
      .sign(secret);
    return { token, user: describeUser(user) };
  }

  return { readUserId, requireUser, open };
}
