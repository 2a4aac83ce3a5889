import { client } from './client.js';
import { ServerError } from './errors.js';

async function authenticate(path, body) {
  const { data } = await client.post(path, body);
  // A Wi-Fi login page answers any address with a 200.
  if (!data?.token || !data.user?.id) throw new ServerError('The server could not be reached.');
  return data;
}

// Each resolves to `{ token, user }`.
export const postSignUp = (credentials) => authenticate('/auth/signup', credentials);
export const postLogin = (credentials) => authenticate('/auth/login', credentials);
export const postIdentityToken = (provider, idToken) =>
  authenticate('/auth/oauth', { provider, idToken });
