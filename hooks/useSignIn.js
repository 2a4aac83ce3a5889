import { useState } from 'react';
import { t } from '../i18n.js';
import { identityProviders } from '../libs/account/identityProviders';
import { postIdentityToken, postLogin, postSignUp } from '../network/auth.js';
import { ServerError } from '../network/errors.js';
import { beginSession } from '../stores/session.js';

/** The ways to sign in. `failure` is `{ message, canRetry, provider? }`; `onSignedIn` runs after a success. */
export function useSignIn(onSignedIn) {
  const [failure, setFailure] = useState(null);

  async function attempt(authenticate, provider) {
    setFailure(null);
    try {
      const answer = await authenticate();
      if (!answer) return;
      await beginSession(answer);
    } catch (error) {
      const isRefusal = error.status >= 400 && error.status < 500;
      setFailure({
        message: error instanceof ServerError ? error.message : t('Sign-in did not complete.'),
        canRetry: !isRefusal,
        provider
      });
      return;
    }
    await onSignedIn();
  }

  const withProvider = (provider) =>
    attempt(async () => {
      const idToken = await identityProviders[provider]();
      return idToken && postIdentityToken(provider, { idToken });
    }, provider);

  return {
    failure,
    clearFailure: () => setFailure(null),
    withProvider,
    withPassword: (credentials, isNew) =>
      attempt(() => (isNew ? postSignUp : postLogin)(credentials))
  };
}
