import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Serves a key made here at `keysUrl`, and signs identity tokens with it. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = [{ ...publicKey.export({ format: 'jwk' }), kid: 'test', alg: 'RS256' }];
  const server = createServer((request, response) => response.end(JSON.stringify({ keys })));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    keysUrl: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
    issue(claims) {
      const iat = Math.floor(Date.now() / 1000);
      const body = `${encode({ alg: 'RS256', kid: 'test' })}.${encode({ sub: randomUUID(), iat, exp: iat + 600, ...claims })}`;
      return `${body}.${sign('sha256', Buffer.from(body), privateKey).toString('base64url')}`;
    }
  };
}
