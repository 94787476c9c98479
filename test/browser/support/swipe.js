const STEP_COUNT = 10;
const STEP_DISTANCE = 16;

/** Uses touch events, because a mouse drag ends with a click, which a finger's swipe does not. */
export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const cdpSession = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - (step + 1) * STEP_DISTANCE, y: y + height / 2 }],
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
