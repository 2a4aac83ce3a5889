import { once } from 'node:events';
import { File } from 'expo-file-system';
import {
  annotateScan,
  emptyTrash,
  findScan,
  setScanTrashed
} from '../../../libs/database/scans.js';
import { photoUri } from '../../../libs/photos/photoFiles';
import { saveWithPhoto } from '../../../libs/photos/saveWithPhoto.js';
import { setUpConnectedPhone } from '../../support/connectedPhone.js';
import { FAULTS } from '../../support/faultProxy.js';
import { pickedPhoto } from '../../support/native/phone.js';
import { addScan } from '../../support/records.js';
import { serverPhotoCount } from '../../support/serverPhotos.js';

const world = setUpConnectedPhone();
let scan;
let photosBefore;

const stored = () => findScan(world.user.id, scan.id);
const uploadedCount = () => serverPhotoCount(world.backend) - photosBefore;

async function attach() {
  const { id } = world.user;
  const asset = pickedPhoto();
  await saveWithPhoto(id, annotateScan, { ...scan, photo: { asset } });
  expect(new File(asset.uri).exists).toBe(false);
  return stored();
}

async function killServerMidway(request, response, ask, open) {
  const [firstPart] = await once(request, 'data');
  const upstream = open().on('error', () => {});
  await new Promise((resolve) => upstream.write(firstPart.subarray(0, 2000), resolve));
  await world.backend.restart();
  response.destroy();
}

beforeEach(async () => {
  scan = await addScan(world.user.id);
  photosBefore = serverPhotoCount(world.backend);
});

test.each([
  ['no network', FAULTS.offline],
  ['a server that is silent', FAULTS.silent],
  ['a 500', FAULTS.serverError],
  ['a Wi-Fi login page', FAULTS.loginPage],
  ['a lost reply', FAULTS.lostReply],
  ['a server killed midway', killServerMidway]
])(
  'after %s the record keeps its local file, and the retry uploads it once',
  async (name, fault) => {
    const { photoId, photoUrl } = await attach();
    world.proxy.failNext('POST /photos', fault);
    expect(await world.runQueue()).toMatchObject([{ attempts: 1, refused: false }]);
    expect((await stored()).photoUrl).toBe(photoUrl);
    expect(new File(photoUrl).exists).toBe(true);

    expect(await world.runQueue()).toEqual([]);
    expect((await stored()).photoUrl.endsWith(`/photos/${photoId}`)).toBe(true);
    expect(uploadedCount()).toBe(1);
  }
);

test('replacing a photo removes the old copies, even if its upload was never confirmed', async () => {
  const old = await attach();
  world.proxy.failNext('POST /photos', FAULTS.lostReply);
  await world.runQueue();
  await attach();
  expect(await world.runQueue()).toEqual([]);
  expect(uploadedCount()).toBe(1);
  expect(await photoUri(world.user.id, old.photoId)).toBeNull();
});

test('a deleted scan keeps its photo while it can be undone, and then loses it', async () => {
  await attach();
  await setScanTrashed(world.user.id, scan.id, true);
  await world.runQueue();
  expect(uploadedCount()).toBe(1);
  await emptyTrash(world.user.id);
  expect(await world.runQueue()).toEqual([]);
  expect(uploadedCount()).toBe(0);
});

test('a failed save leaves no copy of the photo', async () => {
  let copy;
  const failToSave = (userId, record, link) => {
    copy = new File(link.uri);
    throw new Error('Disk full');
  };
  await expect(
    saveWithPhoto(world.user.id, failToSave, { photo: { asset: pickedPhoto() } })
  ).rejects.toThrow('Disk full');
  expect(copy.exists).toBe(false);
});
