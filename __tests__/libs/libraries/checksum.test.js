import { createHash } from 'node:crypto';
import { checksumOf } from '../../../libs/libraries/checksum.web.js';

test.each([0, 1, 200000])(
  'the browser’s checksum of %p colors is that of the file',
  async (count) => {
    const text = '{"name":"Crème 🎨🎨"},'.repeat(count);
    expect(await checksumOf(text)).toBe(createHash('sha256').update(text).digest('hex'));
  }
);
