import { goToPath, press, setOffline, waitForText } from '../../../test/browser/support/index.js';
import { createGrantee, createUser, devApi } from '../../../test/support/api.js';

const FULL_HEIGHT = { isFullHeight: true };

export const scenarios = {
  async 'offline from launch'({ openApp, capture }) {
    const { anna } = await devApi.post('/dev/sample-family', {});
    const page = await openApp({ user: anna });
    await setOffline(page, true);
    await goToPath(page, '/');
    await capture(page, 'Launch, offline');
    await press(page, /Margaret/);
    await waitForText(page, 'Call first');
    await capture(page, 'Start here, offline');
    await press(page, 'Open health care directive');
    await capture(page, 'Directive, offline');
    await press(page, 'Back');
    await press(page, /more people/);
    await capture(page, 'Start here, whole', FULL_HEIGHT);
    await press(page, /The first days/);
    await press(page, 'Let the closest people know', 'checkbox');
    await capture(page, 'Checklist');
    await capture(page, 'Checklist, whole', FULL_HEIGHT);
  },

  async 'limited access'({ openApp, capture }) {
    const owner = await createUser();
    const grantee = await createGrantee(owner, {
      level: 'limited',
      sections: ['family'],
      canRequestAccess: true,
    });
    const path = `/vault/${owner.vaultId}/emergency-summary`;
    const page = await openApp({ user: grantee, path });
    await capture(page, 'Start here, nothing shared');
    await press(page, /The first days/);
    await capture(page, 'Checklist, without records');
  },

  async 'loading and error'({ openApp, capture }) {
    const user = await createUser();
    const path = `/vault/${user.vaultId}/emergency-summary`;
    const fault = { token: user.token, method: 'GET', route: '/vaults/:id/contacts' };
    await devApi.post('/dev/faults', { ...fault, delayMs: 14_000 });
    const page = await openApp({ user, path });
    await capture(page, 'Start here, loading');
    await devApi.delete('/dev/faults', { params: { token: user.token } });
    await devApi.post('/dev/faults', { ...fault, status: 503 });
    await goToPath(page, path);
    await capture(page, 'Start here, error');
  },
};
