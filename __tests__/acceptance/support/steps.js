/** Signs up, scans the demo sample and saves it as the standard "Orange". Ends on the Scan tab. */
export async function startWithStandard(app) {
  const email = await app.signUp();
  await app.prepareInstrument();
  await app.scan();
  await app.saveColor('Orange', { standard: true });
  await app.back();
  return email;
}

/** Scans a sample `dE` from the standard and saves its inspection. Resolves to the banner's text. */
export async function inspectBatch(app, dE, label) {
  await app.drift(dE);
  await app.scan();
  await app.tap('Inspect against standard');
  const verdict = await app.marked('verdict').innerText();
  await app.field('Batch label').fill(label);
  await app.tap('Save inspection');
  await app.button('Scan').waitFor();
  return verdict;
}

/** From Result, and back to it. */
export async function attachPhoto(app) {
  await app.tap(/^Note and photo/);
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose photo')
  ]);
  await chooser.setFiles('assets/icon.png');
  await app.button('Remove photo').waitFor();
  await app.tap('Save');
  await app.button('Match').waitFor();
}

export async function confirmAccountDeletion(app) {
  await app.openTab('Settings');
  await app.tap('Delete my account and data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account and data');
}
