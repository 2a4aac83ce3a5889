/** Runs in every frame: hands what would be printed to `onPrint`, in place of the dialog. */
function replacePrintDialog() {
  addEventListener('click', () => (globalThis.tappedAt = performance.now()), true);
  globalThis.print = () =>
    top.onPrint({
      ms: top.performance.now() - top.tappedAt,
      fileName: top.document.title,
      html: `<!doctype html>${document.documentElement.outerHTML}`
    });
}

/** `of(tap)` resolves to `{ html, fileName, ms }` of what a Playwright page prints after `tap()`. */
export async function catchPrinting(page) {
  let deliver;
  await page.exposeFunction('onPrint', (printed) => deliver(printed));
  await page.addInitScript(replacePrintDialog);
  await page.evaluate(replacePrintDialog);
  return {
    async of(tap) {
      const printed = new Promise((resolve) => (deliver = resolve));
      await tap();
      return printed;
    }
  };
}

/** How many pages Chromium prints `html` on. `format` is a paper size. */
export async function countPages(context, html, format) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ format });
  await page.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
