const STEPS = 8;

/** Drags a finger from the middle of an element, through the browser's own handling of touch. */
export async function dragByTouch(page, locator, { right = 0, down = 0 }) {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => ({ x: x + width / 2 + right * share, y: y + height / 2 + down * share });
  await touch('touchStart', at(0));
  for (let step = 1; step <= STEPS; step += 1) await touch('touchMove', at(step / STEPS));
  await touch('touchEnd');
}
