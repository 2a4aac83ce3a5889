import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SignJWT } from 'jose';
import sharp from 'sharp';
import { startBackend } from '../../support/backend.js';

export const PASSWORD = 'cadmium red deep';
const DAY_MS = 24 * 60 * 60 * 1000;
export const newEmail = () => `${randomUUID()}@example.com`;
export const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

export function makeImage(format = 'jpeg', side = 200) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const create = { width: side, height: side, channels: 3, background: 'grey', noise };
  return sharp({ create }).toFormat(format).toBuffer();
}

export async function until(condition) {
  const deadline = Date.now() + 30000;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Never true: ${condition}`);
    await sleep(10);
  }
}

/** A real server with a plain HTTP client for it. Calls resolve to `{ status, body, ... }`. */
export async function startApi(env) {
  const backend = await startBackend({ env });

  async function call(method, path, { token, json, body, headers } = {}) {
    const response = await fetch(backend.url + path, {
      method,
      body: json === undefined ? body : JSON.stringify(json),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers
      }
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status } = response;
    return { status, headers: response.headers, bytes, body: isJson ? JSON.parse(bytes) : null };
  }

  const logIn = (email, password = PASSWORD, headers) =>
    call('POST', '/auth/login', { json: { email, password }, headers });

  const signUp = async (email = newEmail(), password = PASSWORD) =>
    (await call('POST', '/auth/signup', { json: { email, password } })).body;

  const subscribe = (token, expiresAt = inDays(30)) =>
    call('PUT', '/account/entitlement', { token, json: { premium: true, expiresAt } });

  function upload(token, bytes, { key, field = 'photo' } = {}) {
    const body = new FormData();
    body.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    return call('POST', '/photos', { token, body, headers: key && { 'idempotency-key': key } });
  }

  /** Sends half of a photo, with no stated length. `finish()` sends the rest and gives the status. */
  function beginUpload(token, bytes) {
    const outgoing = request(`${backend.url}/photos`, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=edge'
      }
    });
    const status = new Promise((resolve) => {
      outgoing.on('response', (response) => resolve(response.resume().statusCode));
      outgoing.on('error', () => resolve(null));
    });
    const half = bytes.length >> 1;
    outgoing.write('--edge\r\nContent-Disposition: form-data; name="photo"; filename="p"\r\n\r\n');
    outgoing.write(bytes.subarray(0, half));
    function finish(ending = '\r\n--edge--\r\n') {
      outgoing.end(Buffer.concat([bytes.subarray(half), Buffer.from(ending)]));
      return status;
    }
    return { finish, abort: () => outgoing.destroy() };
  }

  function withDatabase(work) {
    const database = new Database(join(backend.dataDir, 'server.db'));
    try {
      return work(database);
    } finally {
      database.close();
    }
  }

  /** A token with the claims of release 0.1.0, which expired `daysAgo`. */
  function expiredToken(user, daysAgo) {
    const secret = withDatabase((database) =>
      database.prepare('SELECT value FROM secrets').pluck().get()
    );
    return new SignJWT({
      sub: user.id,
      jti: randomUUID(),
      exp: Math.floor((Date.now() - daysAgo * DAY_MS) / 1000)
    })
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Uint8Array.from(secret));
  }

  const photoFiles = () => readdirSync(join(backend.dataDir, 'photos'));

  return {
    ...backend,
    call,
    logIn,
    signUp,
    subscribe,
    upload,
    beginUpload,
    withDatabase,
    expiredToken,
    photoFiles
  };
}
