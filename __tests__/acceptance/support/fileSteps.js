/** From the Import screen: picks a file with these contents. */
export async function chooseFile(app, name, contents) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(/^Choose (another )?file$/)
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents)
  });
}
