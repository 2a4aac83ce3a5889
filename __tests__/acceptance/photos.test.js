import { cameraPhoto, describePhoto, REDRAWN } from '../support/cameraPhoto.js';
import { newestServerPhoto } from '../support/serverPhotos.js';
import { setUpBrowserTests } from './support/browser.js';

const browserTest = setUpBrowserTests();

async function openPhotoForm(app) {
  await app.signUp();
  await app.prepareInstrument();
  await app.scan();
  await app.tap(/^Note and photo/);
}

async function choosePhoto(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose photo')
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

browserTest(
  'a damaged photo is refused at the field, and a whole one reaches the server without its location',
  async (app, backend) => {
    const photo = await cameraPhoto();
    await openPhotoForm(app);
    await choosePhoto(app, photo.subarray(0, photo.length / 2));
    await app.see(/could not be read as a photo/);
    expect(await app.button('Remove photo').count()).toBe(0);

    await choosePhoto(app, photo);
    await app.button('Remove photo').waitFor();
    await Promise.all([app.page.waitForResponse('**/photos'), app.tap('Save')]);
    expect(await describePhoto(newestServerPhoto(backend))).toEqual(REDRAWN);
  }
);

browserTest(
  'a refused photo is named in Settings, where it can be tried again or removed',
  async (app) => {
    const refusal = { status: 403, headers: { 'Companion-API': '1' }, json: { message: 'Full' } };
    await app.page.route('**/photos', (route) => route.fulfill(refusal));
    await openPhotoForm(app);
    await app.field(/^Note/).fill('Door panel');
    await choosePhoto(app, await cameraPhoto());
    await app.button('Remove photo').waitFor();
    await app.tap('Save');
    await app.button('Match').waitFor();
    await app.back();
    await app.openTab('Settings');
    await app.see(/^Photo of “Door panel .*: Full/);
    await Promise.all([app.page.waitForResponse('**/photos'), app.tap(/^Retry now/)]);

    await app.tap(/^Remove photo of Door panel/);
    await app.tap('Remove');
    await app.text('Waiting for the server').waitFor({ state: 'detached' });
    await app.openTab('History');
    await app.tap(/^Door panel/);
    await app.button('Match').waitFor();
    expect(await app.page.getByLabel('Attached photo').count()).toBe(0);
  },
  { cutsNetwork: true }
);
