import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { t } from '../../i18n.js';
import { Refusal } from '../errors.js';

const PROVIDERS = {
  apple: { title: 'Apple', issuer: 'https://appleid.apple.com' },
  google: { title: 'Google', issuer: ['https://accounts.google.com', 'accounts.google.com'] }
};
const CLOCK_TOLERANCE_SECONDS = 30;
const KEY_MISMATCHES = [errors.JWKSNoMatchingKey, errors.JWKSMultipleMatchingKeys];

export const PROVIDER_NAMES = Object.keys(PROVIDERS);

// A key set that cannot be fetched says nothing about the token, so it is not a 401.
function createKeyFinder(title, keysUrl) {
  const keySet = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) =>
    keySet(header, token).catch((cause) => {
      if (KEY_MISMATCHES.some((type) => cause instanceof type)) throw cause;
      throw new Refusal(503, t('{{title}} could not be reached. Try again later', { title }), {
        cause
      });
    });
}

function createVerifier({ title, issuer }, { clientIds, keysUrl }) {
  const findKey = createKeyFinder(title, keysUrl);
  return async (idToken) => {
    if (clientIds.length === 0) {
      throw new Refusal(403, t('Sign-in with {{title}} is not set up on this server', { title }));
    }
    try {
      const { payload } = await jwtVerify(idToken, findKey, {
        algorithms: ['RS256'],
        issuer,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS
      });
      return { subject: payload.sub, email: payload.email ?? '', clientId: payload.aud };
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw new Refusal(
        401,
        t('The sign-in with {{title}} could not be confirmed. Try again', { title }),
        { cause: error }
      );
    }
  };
}

/** For each provider, a function from an identity token to `{ subject, email, clientId }`. */
export const createIdentityVerifiers = (settings) =>
  Object.fromEntries(
    PROVIDER_NAMES.map((name) => [name, createVerifier(PROVIDERS[name], settings[name])])
  );
