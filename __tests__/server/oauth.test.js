import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { newEmail, startApi } from './support/api.js';

const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'com.example.companion' },
  google: { iss: 'https://accounts.google.com', aud: 'ios-client' }
};
const now = () => Math.floor(Date.now() / 1000);

const keys = {};
let keyServer;
let api;

const keysUrl = (name) => `http://127.0.0.1:${keyServer.address().port}/${name}`;

beforeAll(async () => {
  for (const name of ['apple', 'google', 'stranger']) keys[name] = await generateKeyPair('RS256');
  keyServer = createServer(async ({ url }, response) => {
    const pair = keys[url.slice(1)];
    if (!pair) return response.writeHead(500).end();
    response.end(JSON.stringify({ keys: [{ ...(await exportJWK(pair.publicKey)), kid: 'one' }] }));
  });
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  api = await startApi({
    APPLE_CLIENT_IDS: 'com.example.companion',
    GOOGLE_CLIENT_IDS: 'web-client, ios-client',
    APPLE_KEYS_URL: keysUrl('apple'),
    GOOGLE_KEYS_URL: keysUrl('google')
  });
});

afterAll(async () => {
  await api.stop();
  keyServer.close();
});

async function signIn(provider, { signer = provider, kid = 'one', ...claims } = {}, server = api) {
  const idToken = await new SignJWT({
    ...CLAIMS[provider],
    sub: '1001',
    exp: now() + 600,
    ...claims
  })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(keys[signer].privateKey);
  return server.call('POST', '/auth/oauth', { json: { provider, idToken } });
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('a subject keeps its account, also when the token has no e-mail address', async () => {
    const first = await signIn(provider, { sub: '2002', email: 'lab@example.com' });
    const second = await signIn(provider, { sub: '2002' });
    expect(first.body.user.email).toBe('lab@example.com');
    expect(second.body.user).toEqual(first.body.user);
    expect((await api.subscribe(second.body.token)).status).toBe(204);
  });

  test.each([
    ['another signer', { signer: 'stranger' }],
    ['an unknown key', { kid: 'two' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: now() - 120 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }]
  ])('a token with %s is refused', async (_, fault) => {
    expect((await signIn(provider, fault)).status).toBe(401);
  });
});

test('accounts are never merged by e-mail address or across providers', async () => {
  const email = newEmail();
  const { user } = await api.signUp(email);
  const apple = await signIn('apple', { sub: email, email });
  const google = await signIn('google', { sub: email, email });
  expect(new Set([user.id, apple.body.user.id, google.body.user.id]).size).toBe(3);
});

test('an unknown provider and a malformed token are refused', async () => {
  const send = async (json) => (await api.call('POST', '/auth/oauth', { json })).status;
  expect(await send({ provider: 'password', idToken: 'x' })).toBe(400);
  expect(await send({ provider: 'apple', idToken: 'x' })).toBe(401);
});

test('a provider that is down, or not set up, is named as such', async () => {
  const own = await startApi({
    APPLE_CLIENT_IDS: 'com.example.companion',
    APPLE_KEYS_URL: keysUrl('down'),
    GOOGLE_KEYS_URL: keysUrl('google')
  });
  try {
    expect(await signIn('apple', {}, own)).toMatchObject({
      status: 503,
      body: { message: 'Apple could not be reached. Try again later' }
    });
    expect(await signIn('google', {}, own)).toMatchObject({
      status: 403,
      body: { message: 'Sign-in with Google is not set up on this server' }
    });
  } finally {
    await own.stop();
  }
});
