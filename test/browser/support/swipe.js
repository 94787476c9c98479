const SWIPE_DISTANCE = 160;

export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const startX = x + width - 20;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
