// Works the rendered app as a user would.
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { client } from '../../../network/client.js';
import { startBackend } from '../backend.js';
import { startIdentityProvider } from '../identityProvider.js';
import { appleAuthentication, googleSignIn } from './modules.js';

configure({ asyncUtilTimeout: 60000 });

export const see = (text) => screen.findByText(text);

export async function press(name, role = 'button') {
  // The first, since iOS also calls a tab a button.
  const [control] = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  await act(async () => void fireEvent.press(control));
}

export async function openTab(name) {
  const tab = (await screen.findAllByLabelText(name)).at(-1);
  await act(async () => fireEvent.press(tab));
}

const cancelled = (code) => Object.assign(new Error('Cancelled'), { code });

/** The phone's own provider, which the user backs out of once before signing in. */
function prepareProvider(issue) {
  const email = 'colorist@example.com';
  if (Platform.OS === 'ios') {
    const identityToken = issue({ iss: 'https://appleid.apple.com', aud: 'bundle-id', email });
    appleAuthentication.requestAsync
      .mockRejectedValueOnce(cancelled('ERR_REQUEST_CANCELED'))
      .mockResolvedValueOnce({ identityToken, authorizationCode: 'code', user: 'user' });
  } else {
    const idToken = issue({ iss: 'https://accounts.google.com', aud: 'web-client', email });
    googleSignIn.signIn
      .mockRejectedValueOnce(cancelled('12501'))
      .mockResolvedValueOnce({ idToken, user: { id: 'user', email } });
  }
}

async function pressProviderButton() {
  if (Platform.OS !== 'ios') return press('Sign in with Google');
  const button = await screen.findByTestId('apple-button');
  await act(async () => void fireEvent(button, 'buttonPress'));
}

/** Gives a file a real `backend` that trusts a fake Apple and Google, and `signIn()` through them. */
export function setUpBackendWithProviders() {
  const world = {};
  let provider;
  beforeAll(async () => {
    provider = await startIdentityProvider();
    world.backend = await startBackend({
      env: {
        APPLE_CLIENT_IDS: 'bundle-id',
        APPLE_KEYS_URL: provider.keysUrl,
        GOOGLE_CLIENT_IDS: 'web-client',
        GOOGLE_KEYS_URL: provider.keysUrl
      }
    });
    client.defaults.baseURL = world.backend.url;
  });
  afterAll(() => Promise.all([provider.close(), world.backend.stop()]));

  world.signIn = async () => {
    prepareProvider(provider.issue);
    await pressProviderButton();
    expect(screen.queryByText('Sign-in did not complete.')).toBeNull();
    await pressProviderButton();
  };
  return world;
}
