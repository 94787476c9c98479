import path from 'node:path';
import { openApp } from '../../test/browser/support/index.js';
import { captureScreen } from './capture-screen.js';

// Scenarios provoke failed requests, which the browser logs as console errors.
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource/;

async function listPageErrors(page) {
  const exceptions = (await page.pageErrors()).map((error) => error.stack ?? error.message);
  const consoleErrors = (await page.consoleMessages())
    .filter((message) => message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
    .map((message) => message.text());
  return [...new Set([...exceptions, ...consoleErrors])].map(
    (text) => `page error: ${text.split('\n').slice(0, 3).join('\n')}`,
  );
}

/**
 * Calls `run({ openApp, capture })` and returns its screenshots and errors.
 * `capture(page, name, { isFullHeight })` saves the current screen in every variant.
 */
export async function runScenario(browser, { title, run }, { scale, ...captureOptions }) {
  const screenshots = [];
  const errors = [];
  try {
    await run({
      openApp: (options) => openApp(browser, { deviceScaleFactor: scale, ...options }),
      async capture(page, name, options) {
        screenshots.push(...(await captureScreen(page, { name, ...captureOptions, ...options })));
      },
    });
  } catch (error) {
    const responseBody = error.response ? ` ${JSON.stringify(error.response.data)}` : '';
    errors.push(`failed: ${error.message.split('\n').slice(0, 4).join('\n')}${responseBody}`);
    const filePath = path.join(
      captureOptions.directory,
      `failed-${title.replace(/\W+/g, '-')}.png`,
    );
    await browser.contexts().at(-1)?.pages()[0]?.screenshot({ path: filePath });
  }
  for (const context of browser.contexts()) {
    for (const page of context.pages()) errors.push(...(await listPageErrors(page)));
    await context.close();
  }
  return { screenshots, errors };
}
