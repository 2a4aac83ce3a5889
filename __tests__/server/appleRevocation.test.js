import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { startIdentityProvider } from '../support/identityProvider.js';
import { startApi, until } from './support/api.js';

const APPLE = 'https://appleid.apple.com';
const BUNDLE_ID = 'com.example.companion';
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let identities;
let folder;
let settings;
let api;
let isDown;
let revoked;

/** Apple's two endpoints. An authorization code here is "code for <subject>". */
async function answerAsApple(request) {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const claims = { issuer: 'TEAM', subject: form.client_id, audience: APPLE, maxTokenAge: '1h' };
  const { protectedHeader } = await jwtVerify(form.client_secret, publicKey, claims);
  if (protectedHeader.kid !== 'KEY' || form.client_id !== BUNDLE_ID) throw new Error('client');
  if (request.url === '/auth/token' && form.grant_type === 'authorization_code') {
    const sub = form.code.replace('code for ', '');
    return JSON.stringify({
      refresh_token: `token of ${sub}`,
      id_token: identities.issue({ sub })
    });
  }
  if (request.url !== '/auth/revoke' || form.token_type_hint !== 'refresh_token') {
    throw new Error('request');
  }
  revoked.push(form.token);
  return '';
}

const apple = createServer((request, response) => {
  if (isDown) return response.writeHead(503).end();
  answerAsApple(request).then(
    (body) => response.end(body),
    ({ message }) => response.writeHead(400).end(JSON.stringify({ error: `invalid_${message}` }))
  );
});

beforeAll(async () => {
  identities = await startIdentityProvider();
  await once(apple.listen(0, '127.0.0.1'), 'listening');
  folder = mkdtempSync(join(tmpdir(), 'apple-key-'));
  writeFileSync(join(folder, 'key.p8'), privateKey.export({ type: 'pkcs8', format: 'pem' }));
  settings = {
    APPLE_CLIENT_IDS: BUNDLE_ID,
    APPLE_KEYS_URL: identities.keysUrl,
    APPLE_AUTH_URL: `http://127.0.0.1:${apple.address().port}/auth`
  };
  const key = {
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY_FILE: join(folder, 'key.p8')
  };
  api = await startApi({ ...settings, ...key });
});
beforeEach(() => {
  isDown = false;
  revoked = [];
});
afterAll(async () => {
  await api.stop();
  identities.close();
  apple.close();
  rmSync(folder, { recursive: true });
});

async function signIn(sub, { authorizationCode = `code for ${sub}`, server = api } = {}) {
  const idToken = identities.issue({ iss: APPLE, aud: BUNDLE_ID, sub });
  const json = { provider: 'apple', idToken, authorizationCode };
  return (await server.call('POST', '/auth/oauth', { json })).body;
}

const pendingCount = () =>
  api.withDatabase((database) =>
    database.prepare('SELECT count(*) FROM appleGrantsToRevoke').pluck().get()
  );

test("deleting an account revokes its Apple sign-in, and no other's", async () => {
  const [leaving] = await Promise.all([signIn('leaving'), signIn('staying')]);
  expect(leaving.user).toMatchObject({ provider: 'apple', mustUnlinkApple: false });
  await api.call('DELETE', '/account', leaving);
  await until(() => pendingCount() === 0);
  expect(revoked).toEqual(['token of leaving']);
});

test('with Apple down the account still goes, and the sign-in is revoked later', async () => {
  const session = await signIn('patient');
  isDown = true;
  expect((await api.call('DELETE', '/account', session)).status).toBe(204);
  await until(() => api.log().includes('not revoked yet: Apple answered 503'));
  isDown = false;
  await api.restart();
  await until(() => pendingCount() === 0);
  expect(revoked).toEqual(['token of patient']);
});

test('the user must unlink it until a sign-in has brought a token of their own', async () => {
  const sub = randomUUID();
  for (const authorizationCode of [null, 'code for someone else']) {
    expect((await signIn(sub, { authorizationCode })).user.mustUnlinkApple).toBe(true);
  }
  isDown = true;
  expect((await signIn(sub)).user.mustUnlinkApple).toBe(true);
  isDown = false;
  expect((await signIn(sub)).user.mustUnlinkApple).toBe(false);
});

test('the user must unlink it on a server with no key', async () => {
  const server = await startApi(settings);
  const { user } = await signIn('anyone', { server }).finally(server.stop);
  expect(user.mustUnlinkApple).toBe(true);
});
