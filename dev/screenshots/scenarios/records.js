import {
  fillField,
  getControl,
  goToPath,
  press,
  setOffline,
  waitForIdle,
  waitForText,
} from '../../../test/browser/support/index.js';
import { swipeLeft } from '../../../test/browser/support/swipe.js';
import { createEntry, createUser, devApi } from '../../../test/support/api.js';

const FULL_HEIGHT = { isFullHeight: true };

export const scenarios = {
  async 'first entry'({ openApp, capture }) {
    const page = await openApp({ user: await createUser('Margaret') });
    await press(page, 'Financial');
    await capture(page, 'Section, empty');
    await press(page, 'Add');
    await fillField(page, 'Account number', '12345678');
    await press(page, 'Save');
    await capture(page, 'Entry form, error');
    await fillField(page, 'Title', 'Checking');
    await capture(page, 'Entry form', FULL_HEIGHT);
    await press(page, 'Cancel');
    await capture(page, 'Entry form, discard');
    await press(page, 'Keep editing');
    await setOffline(page, true);
    await press(page, 'Save');
    await capture(page, 'Entry form, offline');
    await setOffline(page, false);
    await goToPath(page, '/');
    await capture(page, 'Home, unsaved draft');
    await press(page, 'Finish what you were typing');
    await capture(page, 'Entry form, draft restored');
  },

  async entries({ openApp, capture }) {
    const { margaret, david } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: margaret });
    await press(page, /^Financial/);
    await capture(page, 'Section');
    await press(page, /^Checking/);
    await capture(page, 'Entry', FULL_HEIGHT);
    await press(page, 'Show Account number');
    await capture(page, 'Entry, number shown');
    await press(page, 'Delete');
    await capture(page, 'Entry, delete');
    await press(page, 'Keep it');
    await press(page, 'Back');
    await swipeLeft(page, getControl(page, /^Everyday card/));
    await capture(page, 'Section, row swiped');

    const path = `/vault/${margaret.user.vaultId}/sections/assets`;
    const granteePage = await openApp({ user: david, path });
    await setOffline(granteePage, true);
    await capture(granteePage, 'Section, read-only and offline');
    await press(granteePage, /^Green station wagon/);
    await capture(granteePage, 'Entry, read-only');
    await goToPath(granteePage, `/vault/${margaret.user.vaultId}/profile/form`);
    await capture(granteePage, 'Form, not allowed');
  },

  async conflict({ openApp, capture }) {
    const owner = await createUser('Margaret');
    const entry = await createEntry(owner, { notes: 'Pays the bills.' });
    const path = `/vault/${owner.vaultId}/entries/form?id=${entry.id}`;
    const page = await openApp({ user: owner, path });
    await fillField(page, 'Notes', 'The mortgage is paid from here on the 1st.');
    const changes = { phone: '(555) 010-4477', notes: 'Anna is on this account too.' };
    await owner.api.put(`/entries/${entry.id}`, { ...entry, ...changes });
    await press(page, 'Save');
    await waitForText(page, 'Choose what to keep');
    await capture(page, 'Conflict');
  },

  async 'unusual records'({ openApp, capture }) {
    const owner = await createUser('Margaret');
    await createEntry(owner, {
      title: 'Joint account with my late husband, opened for the grandchildren’s education',
      institution: 'First Mutual Savings and Loan Association of Northern Vermont',
      accountRef: 'GB29 NWBK 6016 1331 9268 19',
      website: 'www.first-mutual-savings.example.test/members/sign-in',
    });
    const { id: damagedId } = await createEntry(owner);
    const page = await openApp({ user: owner });
    await page.route('**/vaults/*/entries', async (route) => {
      const response = await route.fetch();
      const json = (await response.json()).map((entry) =>
        entry.id === damagedId ? { ...entry, title: '', isDamaged: true } : entry,
      );
      await route.fulfill({ response, json });
    });
    await goToPath(page, `/vault/${owner.vaultId}/sections/financial`);
    await capture(page, 'Section, long text and damaged');
    await press(page, /^Joint account/);
    await press(page, 'Show Account number');
    await capture(page, 'Entry, long text', FULL_HEIGHT);
    await press(page, 'Back');
    await press(page, /^Damaged record/);
    await capture(page, 'Entry, damaged');
    await goToPath(page, `/vault/${owner.vaultId}/entries/deleted`);
    await capture(page, 'Entry, missing');
  },

  async 'full vault'({ openApp, capture }) {
    const owner = await createUser('Margaret');
    const json = Array(2000).fill(await createEntry(owner));
    const page = await openApp({ user: owner });
    await page.route('**/vaults/*/entries', async (route) =>
      route.fulfill({ response: await route.fetch(), json }),
    );
    await goToPath(page, `/vault/${owner.vaultId}/entries/form?section=assets`);
    await capture(page, 'Entry form, vault full');
  },

  async search({ openApp, capture }) {
    const { margaret } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: margaret });
    await press(page, 'Search');
    await capture(page, 'Search, start');
    await fillField(page, 'Search this vault', 'safe');
    await waitForIdle(page);
    await capture(page, 'Search, results');
    await fillField(page, 'Search this vault', 'sailboat');
    await capture(page, 'Search, nothing found');
  },
};
