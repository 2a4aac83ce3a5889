import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../errors.js';

// Above the 200 megapixels of the largest phone cameras.
const MAX_MEGAPIXELS = 210;
const LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif'];

// No other decoder, such as SVG's, gets to see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: LOADERS.map((loader) => `VipsForeignLoad${loader}File`) });
// Each file is read once, and the cache would hold it open.
sharp.cache(false);

// Bounds the memory that decoding takes.
const whenDecoderIsFree = pLimit(2);

// ISO 14496-12: a file is a row of boxes, each led by its size. 0 means "to the end", and 1 means
// that a 64-bit size follows the box's type.
function requireWholeBoxes(bytes) {
  for (let start = 0; start < bytes.length;) {
    const stated = bytes.readUInt32BE(start) || bytes.length - start;
    const size = stated === 1 ? Number(bytes.readBigUInt64BE(start + 8)) : stated;
    start += size;
    if (size < 8 || start > bytes.length) throw new Error('The file is cut off');
  }
}

async function decode(path) {
  // Phones write JPEG files that decode with warnings.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const { format, compression, width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, `A photo can have at most ${MAX_MEGAPIXELS} megapixels`);
  }
  // sharp comes without an HEVC decoder, so only the structure of an iPhone's HEIC is checked.
  if (compression === 'hevc') {
    requireWholeBoxes(await readFile(path));
    return 'image/heic';
  }
  await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  return format === 'heif' ? 'image/avif' : `image/${format}`;
}

/** The media type of the image in a file, found by decoding it, or a refusal. */
export async function identifyImage(path) {
  try {
    return await whenDecoderIsFree(decode, path);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      415,
      'The photo is damaged, or is not a JPEG, PNG, HEIC, WebP, AVIF, GIF or TIFF image'
    );
  }
}
