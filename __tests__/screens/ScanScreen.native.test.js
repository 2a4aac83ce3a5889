import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import App from '../../App.js';
import { installFakeBle } from '../support/fakeBle.js';
import { resetPhone } from '../support/native/phone.js';

const mockAwake = new Set();
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => void mockAwake.add(tag),
  deactivate: async (tag) => void mockAwake.delete(tag)
}));

configure({ asyncUtilTimeout: 60000 });

async function press(name) {
  const [control] = await screen.findAllByRole('button', { name, disabled: false, busy: false });
  await act(async () => void fireEvent.press(control));
}

test('Bluetooth waits for the Scan tab, and the screen stays awake while connected', async () => {
  resetPhone();
  const ble = installFakeBle({ apiLevel: 30 });
  render(<App />);

  await screen.findByText('Continue as guest');
  // Creating the client is what makes iOS ask.
  expect(ble.native.createClient).not.toHaveBeenCalled();
  await press('Continue as guest');
  await press('Pair an instrument');
  await screen.findByText(/Pro ···2077/);

  if (Platform.OS === 'android') {
    act(() => ble.failScan(BleErrorCode.LocationServicesDisabled));
    await screen.findByText(/^Location is off/);
    await press('Open settings');
    expect(Linking.sendIntent.mock.lastCall[0]).toBe('android.settings.LOCATION_SOURCE_SETTINGS');
  }

  expect(mockAwake.size).toBe(0);
  await press(/Pro ···2077/);
  await waitFor(() => expect(mockAwake.size).toBe(1));
  await press('Disconnect');
  await waitFor(() => expect(mockAwake.size).toBe(0));
}, 300000);
