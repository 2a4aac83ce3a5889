import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startApi } from './support/api.js';

// Written by the server itself, but for its signing secret. Never regenerate it.
test('the data folder of release 0.2.0 opens whole', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'release-'));
  cpSync(join(__dirname, '../data/releases/0.2.0/server'), DATA_DIR, { recursive: true });
  const api = await startApi({ DATA_DIR });
  try {
    const { token, user } = (await api.logIn('fixture@example.com', 'a long password')).body;
    const subscribedMs = Date.parse(user.entitlementExpiresAt) - Date.parse(user.createdAt);
    expect(subscribedMs / (24 * 60 * 60 * 1000)).toBeCloseTo(30, 1);

    const id = api.withDatabase((database) =>
      database.prepare('SELECT id FROM photos').pluck().get()
    );
    const photo = await api.call('GET', `/photos/${id}`, { token });
    expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/jpeg']);

    const { body } = await api.call('GET', '/libraries/spring/download');
    expect(body.colors).toMatchObject([{ code: '007', name: 'Cream', lab: [90.5, 1.25, 12] }]);
  } finally {
    await api.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
});
