const GAP_SECONDS = 0.25;

export async function middleOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Taps a control, waits for `outcome` to show, and taps the same spot again. The taps are stamped
 * a quarter of a second apart, however slow the machine is.
 */
export async function doubleTap(control, outcome) {
  const { x, y } = await middleOf(control);
  const devTools = await control.page().context().newCDPSession(control.page());
  async function tapAt(timestamp, stray) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const event = { type, x: x + stray, y: y + stray, button: 'left', clickCount: 1, timestamp };
      await devTools.send('Input.dispatchMouseEvent', event);
    }
  }
  const first = Date.now() / 1000;
  await tapAt(first, 0);
  await outcome.waitFor();
  await tapAt(first + GAP_SECONDS, 4);
  await devTools.detach();
}
