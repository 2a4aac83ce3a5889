import {
  listFolders,
  listSavedColors,
  renameSavedFolder
} from '../../../libs/database/savedColors.js';
import { openFreshPhone } from '../../support/native/phone.js';
import { addColor } from '../../support/records.js';

const grey = (L) => ({ lab: [L, 0, 0], conditions: { illuminant: 'D50', observer: 2 } });
const namesOf = (records) => records.map(({ name }) => name);

beforeEach(() => openFreshPhone());

test('a folder counts its owner’s colors, and its strip has the first twelve', async () => {
  await addColor('other', { folder: 'Job 2', color: grey(99) });
  for (let L = 1; L <= 14; L++) await addColor('me', { folder: 'Job 10', color: grey(L) });
  await addColor('me', { folder: 'Job 2', color: grey(50) });

  const folders = await listFolders('me');
  const lightnesses = ({ strip }) => JSON.parse(strip).map(({ lab: [L] }) => L);
  expect(folders).toMatchObject([
    { name: 'Job 2', count: 1 },
    { name: 'Job 10', count: 14 }
  ]);
  expect(folders.map(lightnesses)).toEqual([[50], [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]]);
});

test('renaming leaves the colors in no folder, and another user’s folder of that name', async () => {
  await addColor('other', { folder: 'Walls' });
  await addColor('me', { name: 'Hall', folder: 'Walls' });
  await addColor('me', { name: 'Loose', folder: '' });
  await renameSavedFolder('me', 'Walls', 'Smith');

  expect(namesOf(await listSavedColors('me', 'Smith'))).toEqual(['Hall']);
  expect(namesOf(await listSavedColors('me', ''))).toEqual(['Loose']);
  expect(namesOf(await listFolders('other'))).toEqual(['Walls']);
});
