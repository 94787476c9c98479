import path from 'node:path';
import { waitForIdle } from '../../test/browser/support/index.js';
import { findLayoutProblems } from './find-layout-problems.js';
import { applyVariant } from './variants.js';

const MAXIMUM_HEIGHT = 2600;

/** Runs in the page. Returns how far the longest visible scroll view can scroll. */
function measureScrollRange() {
  const ranges = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...ranges);
}

async function expandViewport(page) {
  const { width, height } = page.viewportSize();
  const scrollRange = await page.evaluate(measureScrollRange);
  if (scrollRange > 0) {
    await page.setViewportSize({ width, height: Math.min(height + scrollRange, MAXIMUM_HEIGHT) });
    await waitForIdle(page);
  }
}

/** Saves `page` once for each variant. Returns `{ name, variant, filePath, problems }` for each. */
export async function captureScreen(page, { name, directory, variants, isFullHeight }) {
  const screenshots = [];
  for (const variant of variants) {
    await applyVariant(page, variant);
    await waitForIdle(page);
    if (isFullHeight) await expandViewport(page);
    const filePath = path.join(directory, `${name.replace(/\W+/g, '-')}.${variant}.png`);
    await page.screenshot({ path: filePath });
    screenshots.push({
      name,
      variant,
      filePath,
      problems: await page.evaluate(findLayoutProblems),
    });
  }
  await applyVariant(page, 'light');
  return screenshots;
}
