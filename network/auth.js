import { client } from './client.js';
import { unreachable } from './errors.js';

async function authenticate(path, body) {
  const { data } = await client.post(path, body);
  if (!data?.token || !data.user?.id) throw unreachable();
  return data;
}

// Each resolves to `{ token, user }`.
export const postSignUp = (credentials) => authenticate('/auth/signup', credentials);
export const postLogin = (credentials) => authenticate('/auth/login', credentials);
export const postReset = (reset) => authenticate('/auth/reset', reset);
export const postIdentityToken = (provider, { idToken, authorizationCode }) =>
  authenticate('/auth/oauth', { provider, idToken, authorizationCode });

/** Asks for a reset code. Resolves to how it comes: by 'email', or from the server's 'owner'. */
export async function postForgot(email) {
  const { data } = await client.post('/auth/forgot', { email });
  if (!data?.delivery) throw unreachable();
  return data.delivery;
}

export const postLogout = (token) =>
  client.post(
    '/auth/logout',
    {},
    { headers: { Authorization: `Bearer ${token}` }, validateStatus: (status) => status === 204 }
  );
