import { PASSWORD } from '../../../scripts/browser/appDriver.js';

/** From any tab, to Sign-in. */
export async function signOut(app) {
  await app.openTab('Settings');
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.button('Continue as guest').waitFor();
}

/** Takes an account from the server, unknown to the app, as a deletion on another phone does. */
export async function loseAccount(backend, email) {
  const login = await fetch(`${backend.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: PASSWORD })
  });
  const headers = { Authorization: `Bearer ${(await login.json()).token}` };
  await fetch(`${backend.url}/account`, { method: 'DELETE', headers });
}

export const storedToken = (app) =>
  app.page.evaluate(
    () => Object.entries(localStorage).find(([key]) => /^token\.(?!proof)/.test(key))?.[1]
  );

/** Resolves to the downloaded backup's path. */
export async function makeBackup(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Make a backup')
  ]);
  return download.path();
}

/** On the Restore screen. `file` is what Playwright's setFiles takes. */
export async function chooseBackup(app, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(/^Choose a/)]);
  await chooser.setFiles(file);
}
