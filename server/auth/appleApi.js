import { readFile } from 'node:fs/promises';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';

const ALGORITHM = 'ES256';
// A sign-in waits for this call, within the app's 10 s.
const TIMEOUT_MS = 4000;

async function readKey(file) {
  try {
    return await importPKCS8((await readFile(file, 'utf8')).trim(), ALGORITHM);
  } catch (cause) {
    throw new Error(`APPLE_KEY_FILE must be Apple's .p8 file: ${cause.message}`, { cause });
  }
}

/** The two calls of the Sign in with Apple REST API that revoking takes (Apple's TN3194). */
export async function openAppleApi({ teamId, keyId, file }, authUrl) {
  const key = await readKey(file);

  async function post(path, clientId, fields) {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: ALGORITHM, kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience('https://appleid.apple.com')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    const response = await fetch(`${authUrl}/${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS)
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${response.status} ${text.slice(0, 200)}`);
    return text;
  }

  return {
    /** Trades a sign-in's authorization code for its grant, `{ clientId, refreshToken }`. */
    async fetchGrant({ clientId, subject }, code) {
      const fields = { grant_type: 'authorization_code', code };
      const tokens = JSON.parse(await post('token', clientId, fields));
      if (decodeJwt(tokens.id_token).sub !== subject) throw new Error("The code is another user's");
      return { clientId, refreshToken: tokens.refresh_token };
    },

    revoke: ({ clientId, refreshToken }) =>
      post('revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' })
  };
}
