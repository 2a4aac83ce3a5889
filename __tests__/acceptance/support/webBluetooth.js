import { readFile } from 'node:fs/promises';
import { createDemoTransport } from '../../../libs/instrument/demo/transport.js';

/** Runs in the page, and relays each link to the test's process. */
const RELAY = `
  const air = {
    open(id, listeners) {
      window.linkListeners = listeners;
      return {
        ready: callAir('open', id),
        write: (bytes) => callAir('write', [...bytes]),
        readBattery: () => callAir('readBattery'),
        close: () => callAir('close')
      };
    }
  };
  window.fakeBrowser = { picks: { id: 'demo-standard', name: 'CM-DEMO-1042' }, hasRadio: true };
  Object.defineProperty(navigator, 'bluetooth', {
    value: createFakeWebBluetooth(air, window.fakeBrowser)
  });
`;

/**
 * Reloads the app with a fake `navigator.bluetooth`. Behind it is a noiseless demo instrument with
 * no battery, which lives outside the page as a real one would. Resolves to that demo's panel, so
 * that a test can `pressButton()` on any screen.
 */
export async function plugInInstrument(page) {
  const air = createDemoTransport();
  air.panel.set({ noise: false });
  let link = null;

  const tellPage = (listener, bytes) =>
    page
      .evaluate(`window.linkListeners?.${listener}(${JSON.stringify(bytes) ?? ''})`)
      .catch((error) => {
        if (!page.isClosed()) throw error;
      });

  const calls = {
    open(id) {
      link?.close();
      link = air.open(id, {
        onBytes: (bytes) => tellPage('onBytes', [...bytes]),
        onLost: () => tellPage('onLost')
      });
      return link.ready;
    },
    write: (bytes) => link.write(Uint8Array.from(bytes)),
    readBattery: () => link.readBattery(),
    close: () => link.close()
  };

  const fake = await readFile('__tests__/support/fakeWebBluetooth.js', 'utf8');
  await page.exposeFunction('callAir', (name, argument) => calls[name](argument));
  await page.addInitScript(`{ ${fake.replace('export ', '')} ${RELAY} }`);
  page.on('close', () => link?.close());
  await page.reload();
  return air.panel;
}

/** From the Scan tab, and back to it. */
export async function pairRealInstrument(app) {
  await app.tap('Pair an instrument');
  await app.tap('Pair a real instrument');
  await app.tap('Done');
}

export async function calibrate(app) {
  await app.tap('Calibrate');
  await app.see('Calibrated. Remove the cap.');
}
