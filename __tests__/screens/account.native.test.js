import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import App from '../../App.js';
import { instrumentMemory } from '../../libs/database/instruments.js';
import { writeSetting } from '../../libs/database/settings.js';
import { signedInUser } from '../../stores/session.js';
import { installFakeBle } from '../support/fakeBle.js';
import { offerFile } from '../support/native/documentPicker.js';
import { keychain, share } from '../support/native/modules.js';
import { resetPhone, rowCount } from '../support/native/phone.js';
import { disk } from '../support/native/sqlite.js';
import { openTab, press, see, setUpBackendWithProviders } from '../support/native/steps.js';
import { addScan } from '../support/records.js';

const world = setUpBackendWithProviders();

async function startSignedIn() {
  resetPhone();
  installFakeBle({ radio: 'PoweredOff' });
  render(<App />);
  await world.signIn();
  await see('Bluetooth is off');
  await addScan(signedInUser().id);
}

function restart() {
  screen.unmount();
  render(<App />);
}

test('a phone that lost its secure store offers a backup, which restores on another', async () => {
  await startSignedIn();
  keychain.clear();
  restart();
  await press('Make a backup');
  await see(/^The backup is made/);
  const [{ url, urls }] = share.open.mock.lastCall;
  const bytes = new File(url ?? urls[0]).bytesSync();
  screen.unmount();

  await startSignedIn();
  await openTab('Settings');
  await press('Restore a backup');
  offerFile('backup.zip', bytes);
  await press('Choose a backup file');
  disk.failing = /INSERT INTO scans/;
  await press('Restore');
  await see(/free storage.*Nothing was changed/);
  disk.failing = null;
  await press('Restore');
  await see('Restored: 1 added, 0 updated.');
  await press('Done');
  expect(rowCount('scans')).toBe(2);
  await waitFor(() => expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]));
}, 300000);

test('a start tells of a restore that was cut short, and Settings knows the last instrument', async () => {
  await startSignedIn();
  await writeSetting(signedInUser().id, 'unfinishedRestore', []);
  const device = { id: 'a', source: 'bluetooth', model: 'pro', serial: 'CM2077', firmware: 'V11' };
  await instrumentMemory.remember(device);
  restart();
  await see(/closed during a restore/);
  await openTab('Settings');
  await see('Last instrument (not connected)');
  await see('V11');
}, 300000);

test('deleting an Apple account that the server cannot revoke says how to', async () => {
  await startSignedIn();
  await openTab('Settings');
  await press('Delete my account and data');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete my account and data');
  await see('Continue as guest');
  expect(Boolean(screen.queryByText(/also end that link/))).toBe(Platform.OS === 'ios');
  await waitFor(() => expect([rowCount('scans'), keychain.size]).toEqual([0, 0]));
}, 300000);
