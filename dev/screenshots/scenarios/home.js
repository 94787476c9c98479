import {
  getControl,
  goToPath,
  press,
  setOffline,
  waitForText,
} from '../../../test/browser/support/index.js';
import { createEmail, createEntry, createUser, devApi } from '../../../test/support/api.js';

const FULL_HEIGHT = { isFullHeight: true };
const MINUTES_PER_DAY = 24 * 60;

export const scenarios = {
  async 'new account'({ openApp, capture }) {
    const owner = await createUser('Margaret');
    const fault = { method: 'GET', route: '/vaults/:id/entries', token: owner.token };
    await devApi.post('/dev/faults', { ...fault, delayMs: 60_000 });
    const page = await openApp({ user: owner });
    await capture(page, 'Home, loading');
    await devApi.post('/dev/faults', { ...fault, status: 503 });
    await goToPath(page, '/');
    await capture(page, 'Home, error');
    await devApi.delete('/dev/faults', { params: { token: owner.token } });
    await press(page, 'Try again');
    await waitForText(page, '0% complete');
    await capture(page, 'Home, empty', FULL_HEIGHT);

    await createEntry(owner);
    await owner.api.post('/shares', {
      inviteEmail: createEmail('Sam'),
      label: 'Sam',
      level: 'view',
    });
    await goToPath(page, '/');
    await capture(page, 'Home, next steps', FULL_HEIGHT);
  },

  async 'sample family'({ openApp, capture }) {
    const { margaret, anna } = await devApi.post('/dev/sample-family', {});
    await capture(await openApp({ user: margaret }), 'Home, filled', FULL_HEIGHT);
    const page = await openApp({ user: anna });
    await setOffline(page, true);
    await capture(page, 'Home, trusted person offline');
  },

  async 'yearly review'({ openApp, capture }) {
    const owner = await createUser('Margaret');
    for (const title of ['Checking', 'Savings', 'Life insurance', 'Teachers’ pension']) {
      await createEntry(owner, { title });
    }
    // A session ends after a year without use, so the owner makes a request halfway.
    for (const dayCount of [200, 200]) {
      await devApi.post('/dev/time-shift', {
        userId: owner.id,
        minutes: dayCount * MINUTES_PER_DAY,
      });
      await owner.api.get('/vaults');
    }
    const page = await openApp({ user: owner });
    await capture(page, 'Home, records to review', FULL_HEIGHT);
    await press(page, 'Review all');
    await capture(page, 'Review');
    await press(page, /^Checking/);
    await capture(page, 'Entry, review due');
    await press(page, 'Back');
    for (let index = 0; index < 4; index += 1) {
      const name = await getControl(page, 'Still correct').getAttribute('aria-label');
      await press(page, name);
      await getControl(page, name).waitFor({ state: 'hidden' });
    }
    await capture(page, 'Review, done');
  },
};
