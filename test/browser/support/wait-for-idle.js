import { setTimeout as delay } from 'node:timers/promises';

const QUIET_PERIOD_MS = 150;
// A progress indicator never stops changing, and a delayed request is meant to stay pending.
const DOM_TIMEOUT_MS = 1000;
const REQUEST_TIMEOUT_MS = 2500;

const requestStartTimesByPage = new WeakMap();

export function trackRequests(page) {
  const startTimes = new Map();
  requestStartTimesByPage.set(page, startTimes);
  page.on('request', (request) => startTimes.set(request, Date.now()));
  page.on('requestfinished', (request) => startTimes.delete(request));
  page.on('requestfailed', (request) => startTimes.delete(request));
}

function hasRecentRequest(page) {
  const startTimes = [...requestStartTimesByPage.get(page).values()];
  return startTimes.some((startTime) => Date.now() - startTime < REQUEST_TIMEOUT_MS);
}

/** Runs in the page. */
async function waitForStableDom([quietPeriodMs, timeoutMs]) {
  const deadline = performance.now() + timeoutMs;
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (hasChanged && performance.now() < deadline) {
    hasChanged = false;
    await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  await document.fonts.ready;
}

/** Resolves when no request is under way and the screen has stopped changing. */
export async function waitForIdle(page) {
  do {
    while (hasRecentRequest(page)) await delay(50);
    await page.evaluate(waitForStableDom, [QUIET_PERIOD_MS, DOM_TIMEOUT_MS]);
  } while (hasRecentRequest(page));
}
