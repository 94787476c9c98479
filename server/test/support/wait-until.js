import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Returns the first truthy result of `condition`. */
export async function waitUntil(condition, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await condition();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Not true after ${timeoutMs} ms: ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
