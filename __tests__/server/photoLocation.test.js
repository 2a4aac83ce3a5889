import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { makeImage, startApi, until } from './support/api.js';

const PLACE = 'Client street 12';
const LATITUDE = '51,30.5383N';
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="${LATITUDE}"/></rdf:RDF></x:xmpmeta>`;
// 3230/100 seconds of arc, as a little-endian rational.
const SECONDS = Buffer.from(Uint32Array.of(3230, 100).buffer);

const locatedPhoto = async (format) =>
  sharp(await makeImage('png', 64))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: PLACE } })
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();

async function tracesIn(bytes) {
  const { xmp = '' } = await sharp(bytes).metadata();
  return [bytes.includes(PLACE), bytes.includes(SECONDS), xmp.includes(LATITUDE)];
}

async function expectOnlyLocationGone(stored, original) {
  const shown = (bytes) => sharp(bytes).autoOrient().raw().toBuffer();
  expect(await tracesIn(original)).toEqual([true, true, true]);
  expect(await tracesIn(stored)).toEqual([false, false, false]);
  expect((await shown(stored)).equals(await shown(original))).toBe(true);
}

let api;
let dataDir;
let oldFile;
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'release-'));
  cpSync(join(__dirname, '../data/releases/0.1.0/server'), dataDir, { recursive: true });
  oldFile = join(dataDir, 'photos', readdirSync(join(dataDir, 'photos'))[0]);
});
afterEach(async () => {
  await api.stop();
  rmSync(dataDir, { recursive: true });
});

test('a photo stored by release 0.1.0 loses its position unasked, and keeps every pixel', async () => {
  const original = await locatedPhoto('jpeg');
  writeFileSync(oldFile, original);
  api = await startApi({ DATA_DIR: dataDir });
  await until(() => !readFileSync(oldFile).equals(original));
  await expectOnlyLocationGone(readFileSync(oldFile), original);
  expect(api.photoFiles()).toHaveLength(1);
});

test('a stored photo that no longer reads as an image is left as it is, and logged', async () => {
  const cutShort = (await locatedPhoto('jpeg')).subarray(0, -400);
  writeFileSync(oldFile, cutShort);
  api = await startApi({ DATA_DIR: dataDir });
  await until(() => api.log().includes('may still hold its location'));
  expect(readFileSync(oldFile).equals(cutShort)).toBe(true);
  expect(api.photoFiles()).toHaveLength(1);
});

test.each(['jpeg', 'png', 'webp', 'avif'])('an uploaded %s loses its position', async (format) => {
  api = await startApi();
  const { token } = await api.signUp();
  const original = await locatedPhoto(format);
  await api.upload(token, original);
  const stored = readFileSync(join(api.dataDir, 'photos', api.photoFiles()[0]));
  await expectOnlyLocationGone(stored, original);
});
