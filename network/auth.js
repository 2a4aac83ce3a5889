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
export const postIdentityToken = (provider, idToken) =>
  authenticate('/auth/oauth', { provider, idToken });
