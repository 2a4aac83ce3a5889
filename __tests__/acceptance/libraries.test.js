import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { patchLab } from '../support/patches.js';
import { setUpBrowserTests } from './support/browser.js';

const browserTest = setUpBrowserTests();

browserTest(
  'a removed bundled library leaves Matches, and comes back with no backend',
  async (app) => {
    await app.page.route('**/libraries', (route) => route.abort());
    await app.tap('Continue as guest');
    await app.prepareInstrument();
    await app.openTab('Libraries');
    await app.see(/^Updates could not be checked/);
    for (const [action, state, isMatched] of [
      ['Remove', 'Not installed', false],
      ['Download', 'Installed', true]
    ]) {
      await app.tap(`${action} Behr`);
      await app.marked('library-behr').getByText(state, { exact: true }).waitFor();
      await app.openTab('Scan');
      await app.scan();
      await app.tap('Match');
      await app.marked('match-row').nth(9).waitFor();
      expect((await app.text(/^Behr/).count()) > 0).toBe(isMatched);
      await app.back();
      await app.back();
      await app.openTab('Libraries');
    }
  },
  { cutsNetwork: true }
);

browserTest(
  'an owner’s new version of a library is offered, and replaces it in Matches',
  async (app, { dataDir }) => {
    await app.tap('Continue as guest');
    await app.prepareInstrument();
    await app.scan();
    await app.back();

    const csv = join(dataDir, 'behr.csv');
    writeFileSync(csv, `code,name,L,a,b\nN1,New orange,${patchLab('orange', 'D50', 2)}\n`);
    const command = [
      'bin/colour-companion.js',
      'add-library',
      csv,
      '--id',
      'behr',
      '--version',
      '2.0'
    ];
    execFileSync(process.execPath, command, { env: { DATA_DIR: dataDir } });
    await app.openTab('Libraries');
    await app.tap('Update Behr');
    await app.see(/^Version 2\.0 .* 1 color$/);

    await app.openTab('Scan');
    await app.marked('scan-row').click();
    await app.tap('Match');
    await app.see('New orange');
    expect(await app.text(/^Behr/).allInnerTexts()).toEqual(['Behr · N1 · D50/2°']);
  }
);
