import { goToPath, press, setOffline, waitForText } from '../../../test/browser/support/index.js';
import { createUser, devApi } from '../../../test/support/api.js';

export const scenarios = {
  async activity({ openApp, capture }) {
    const { margaret } = await devApi.post('/dev/sample-family', {});
    const path = `/vault/${margaret.user.vaultId}/activity`;
    const page = await openApp({ user: margaret, path });
    await capture(page, 'Activity');
    await press(page, /See what changed/);
    await capture(page, 'Activity, what changed');
    await press(page, 'Undo this change');
    await capture(page, 'Activity, undo');
    await press(page, 'Undo');
    await waitForText(page, 'You undid a change');
    await capture(page, 'Activity, undone');
    await setOffline(page, true);
    await goToPath(page, path);
    await capture(page, 'Activity, offline');
  },

  async 'empty activity'({ openApp, capture }) {
    const user = await createUser();
    const page = await openApp({ user, path: `/vault/${user.vaultId}/activity` });
    await capture(page, 'Activity, empty');
  },

  async export({ openApp, capture }) {
    const { anna, margaret } = await devApi.post('/dev/sample-family', {});
    const path = `/vault/${margaret.user.vaultId}/export`;
    const page = await openApp({ user: margaret, path });
    await capture(page, 'Export');
    await press(page, 'One page for the kitchen drawer', 'radio');
    await capture(page, 'Export, one page');
    await press(page, 'Save the page');
    await waitForText(page, 'Your copy is saved');
    await capture(page, 'Export, saved');
    await press(page, 'Done');
    await devApi.post('/dev/faults', {
      token: margaret.token,
      method: 'GET',
      route: '/vaults/:id/export',
      delayMs: 14_000,
    });
    await press(page, 'Everything, in one ZIP file', 'radio');
    await press(page, 'Save the ZIP file');
    await capture(page, 'Export, in progress');

    const granteePage = await openApp({ user: anna, path });
    await setOffline(granteePage, true);
    await capture(granteePage, 'Export, as a trusted person, offline');
  },
};
