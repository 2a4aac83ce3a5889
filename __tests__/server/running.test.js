import { cpSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startBackend } from '../support/backend.js';
import { startApi } from './support/api.js';

let api;
beforeAll(async () => (api = await startApi()));
afterAll(() => api.stop());

test.each(['GET', 'HEAD'])('%s /health answers 204, never from a cache', async (method) => {
  const { status, headers } = await api.call(method, '/health');
  expect([status, headers.get('cache-control')]).toEqual([204, 'no-store']);
});

test("a page on another origin may use the app's methods and headers, and read errors", async () => {
  const origin = 'http://localhost:8081';
  const { headers } = await api.call('OPTIONS', '/photos', {
    headers: {
      origin,
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization,idempotency-key'
    }
  });
  expect(headers.get('access-control-allow-methods')).toMatch(/PUT, DELETE/);
  expect(headers.get('access-control-allow-headers')).toBe('authorization,idempotency-key');
  const refusal = await api.call('DELETE', '/account', { headers: { origin } });
  expect(refusal.headers.get('access-control-allow-origin')).toBe('*');
  expect(refusal.headers.get('access-control-expose-headers')).toBe('companion-api');
});

test.each([
  ['GET', '/health', '1'],
  ['GET', '/libraries/unknown/download', '1'],
  ['DELETE', '/photos/any', '1'],
  ['POST', '/auth/login', '1'],
  // As when a proxy rewrites the path: this 404 says nothing about the photo.
  ['DELETE', '/api/photos/any', null]
])("%s %s is marked as the API's own answer: %s", async (method, path, mark) => {
  expect((await api.call(method, path)).headers.get('companion-api')).toBe(mark);
});

test.each([
  ['GET', '/nowhere', undefined, 404, 'There is nothing at this address'],
  ['GET', '/photos/%E0%A4%A', undefined, 400, 'The server could not read the request'],
  ['POST', '/auth/login', '{"email":', 400, 'The server could not read the request']
])('%s %s is refused with a message', async (method, path, body, status, message) => {
  const reply = await api.call(method, path, {
    body,
    headers: { 'content-type': 'application/json' }
  });
  expect([reply.status, reply.body]).toEqual([status, { message }]);
});

test('listens on loopback, and keeps its database from other users of the machine', () => {
  expect(api.url).toMatch('http://127.0.0.1:');
  expect(statSync(join(api.dataDir, 'server.db')).mode & 0o777).toBe(0o600);
});

test('says why it cannot start', async () => {
  await expect(startBackend({ env: { PORT: 'http' } })).rejects.toThrow(
    'PORT must be a whole number'
  );
  await expect(startBackend({ env: { SMTP_URL: '127.0.0.1' } })).rejects.toThrow(
    'SMTP_URL must be an smtp://'
  );
  await expect(startBackend({ env: { APPLE_KEY_ID: 'KEY' } })).rejects.toThrow('Set all of');
  const PORT = new URL(api.url).port;
  await expect(startBackend({ env: { PORT } })).rejects.toThrow(`Port ${PORT} is in use`);
});

test('opens the database of release 0.1.0, and refuses one from a later release', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'release-'));
  cpSync(join(__dirname, '../data/releases/0.1.0/server'), DATA_DIR, { recursive: true });
  const old = await startApi({ DATA_DIR });
  try {
    const { token, user } = (await old.logIn('colorist@example.com', 'cadmium red deep')).body;
    expect(user).toMatchObject({
      entitlementPremium: true,
      entitlementExpiresAt: '2099-01-01T00:00:00.000Z'
    });
    const photo = await old.call('GET', '/photos/00000000-0000-4000-8000-000000000001', { token });
    expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/png']);
    const signedInBefore = await old.expiredToken(user, 30);
    const renewed = await old.call('POST', '/auth/refresh', { token: signedInBefore });
    expect((await old.call('GET', '/account', renewed.body)).body).toEqual(user);
    const counted = old.withDatabase((database) =>
      database.prepare('SELECT bytes FROM photos').pluck().all()
    );
    expect(counted).toEqual([photo.bytes.length]);
    old.withDatabase((database) => database.pragma('user_version = 1000'));
    await expect(old.restart()).rejects.toThrow('written by a newer release');
  } finally {
    await old.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
});
