import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findLayoutProblems } from '../../dev/screenshots/find-layout-problems.js';
import { createEntry, createUser } from '../support/api.js';
import {
  fillField,
  getControl,
  launchBrowser,
  openApp,
  press,
  waitForIdle,
  waitForText,
} from './support/index.js';
import { swipeLeft } from './support/swipe.js';

const browser = await launchBrowser();
after(() => browser.close());

function getFinancialPath(owner) {
  return `/vault/${owner.vaultId}/sections/financial`;
}

test('a date of birth stays the same day on a phone in Los Angeles', async () => {
  const owner = await createUser();
  const path = `/vault/${owner.vaultId}/profile`;
  const page = await openApp(browser, { user: owner, path, timezoneId: 'America/Los_Angeles' });

  await press(page, 'Edit profile');
  await press(page, 'Date of birth');
  await fillField(page, 'Date picker', '1954-03-09');
  await press(page, 'Done');
  await press(page, 'Save');
  await waitForText(page, 'Saved');

  await waitForText(page, 'March 9, 1954');
  assert.equal((await owner.api.get(`/vaults/${owner.vaultId}/profile`)).dateOfBirth, '1954-03-09');
});

test('a swipe offers Delete, which deletes after confirmation', async () => {
  const owner = await createUser();
  await createEntry(owner);
  const page = await openApp(browser, { user: owner, path: getFinancialPath(owner) });

  await swipeLeft(page, getControl(page, /^Checking/));
  await press(page, 'Delete Checking');
  await waitForText(page, 'Delete “Checking”?');
  await press(page, 'Delete');
  await waitForText(page, 'Deleted');

  assert.deepEqual(await owner.api.get(`/vaults/${owner.vaultId}/entries`), []);
});

test('a long list scrolls to its last row and unmounts its middle', async () => {
  const owner = await createUser();
  const entry = await createEntry(owner);
  const json = Array.from({ length: 150 }, (_, index) => ({
    ...entry,
    id: String(index),
    title: `Account ${index + 1000}`,
  }));
  const page = await openApp(browser, { user: owner });
  await page.route('**/entries', async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  await page.reload();
  await press(page, 'Financial, 150 items');
  await page.getByText('Account 1000').hover();

  const lastRow = page.getByText('Account 1149');
  for (let attempt = 0; attempt < 100 && (await lastRow.count()) === 0; attempt += 1) {
    await page.mouse.wheel(0, 20_000);
    await waitForIdle(page);
  }

  assert.equal(await lastRow.count(), 1);
  assert.equal(await page.getByText('Account 1050').count(), 0);
});

test('every control for a first entry is reachable at 200% text, 320 wide', async () => {
  const page = await openApp(browser, {
    user: await createUser(),
    viewport: { width: 320, height: 568 },
    settings: { fontScale: 2 },
  });
  const problems = [];
  async function pressAndInspect(name) {
    await press(page, name);
    await waitForIdle(page);
    problems.push(...(await page.evaluate(findLayoutProblems)));
  }

  await pressAndInspect(/^Financial/);
  await pressAndInspect('Add: Investments');
  await fillField(page, 'Title', 'Brokerage');
  await fillField(page, 'Account number', '12345678');
  await pressAndInspect('Save');
  await pressAndInspect(/^Brokerage/);
  await pressAndInspect('Show Account number');
  await pressAndInspect('Delete');
  await pressAndInspect('Keep it');
  await pressAndInspect('Back');
  await pressAndInspect('Back');

  assert.deepEqual(problems, []);
});
