import { goToPath, press, waitForText } from '../../../test/browser/support/index.js';
import {
  advanceDays,
  createAccessRequest,
  createInvitation,
  createLetter,
} from '../../../test/sharing/support.js';
import { createGrantee, createUser, devApi } from '../../../test/support/api.js';

const FULL_HEIGHT = { isFullHeight: true };

async function createPlan() {
  const owner = await createUser('Margaret');
  const limitedFields = { level: 'limited', sections: ['family'] };
  const sam = await createGrantee(owner, {
    ...limitedFields,
    label: 'Sam',
    canRequestAccess: true,
    emergencySections: ['financial', 'documents'],
  });
  const anna = await createGrantee(owner, { label: 'Anna', level: 'full' });
  await createInvitation(owner, {
    ...limitedFields,
    label: 'Ruth',
    emergencySections: ['if_something_happens'],
  });
  await createLetter(owner, sam.share, { releaseOnDeath: true });
  return { owner, sam, anna, requestPath: `/vault/${owner.vaultId}/access-request` };
}

export const scenarios = {
  async plan({ openApp, capture }) {
    const owner = await createUser('Margaret');
    const page = await openApp({ user: owner, path: '/share/emergency-plan' });
    await capture(page, 'Plan, empty', FULL_HEIGHT);
    await createGrantee(owner, { label: 'Anna', level: 'full' });
    const share = await createInvitation(owner, { level: 'limited', sections: ['family'] });
    await createLetter(owner, share, { releaseOnDeath: true });
    await goToPath(page, '/share/emergency-plan');
    await capture(page, 'Plan, nobody can ask');
    await press(page, 'Anna');
    await capture(page, 'Plan for a person with full access');
    await press(page, 'Cancel');
    await press(page, 'Sam');
    await press(page, 'Sam can ask', 'switch');
    await press(page, 'Financial', 'checkbox');
    await capture(page, 'Plan for a person', FULL_HEIGHT);
    await press(page, 'Save plan');
    await waitForText(page, 'Turn it on');
    await capture(page, 'Two-step offer');
    await press(page, 'Not now');
    await capture(page, 'Plan', FULL_HEIGHT);
  },

  async owner({ openApp, capture }) {
    const { owner, sam } = await createPlan();
    await createAccessRequest(sam);
    await advanceDays(owner, 2.25);
    const page = await openApp({ user: owner });
    await capture(page, 'Home, request waiting');
    await press(page, 'See details');
    await capture(page, 'Request, owner');
    await press(page, 'Open it now');
    await capture(page, 'Open early dialog');
    await press(page, 'Open it');
    await capture(page, 'Request open, owner');
    await press(page, 'close access');
    await capture(page, 'Close dialog');
    const deathRequest = await createAccessRequest(sam, 'death');
    await goToPath(page, `/vault/${owner.vaultId}/access-request?id=${deathRequest.id}`);
    await capture(page, 'Death request, owner');
  },

  async requester({ openApp, capture }) {
    const { owner, sam, requestPath } = await createPlan();
    const page = await openApp({ user: sam, path: requestPath });
    await press(page, 'A medical emergency', 'radio');
    await capture(page, 'Ask for access');
    await devApi.post('/dev/smtp-failures', { to: owner.email });
    await press(page, 'Ask for access');
    await capture(page, 'Ask dialog');
    await press(page, 'Send request');
    await capture(page, 'Ask, owner not reached', FULL_HEIGHT);
    await devApi.delete('/dev/smtp-failures', { data: { to: owner.email } });
    const request = await createAccessRequest(sam);
    await advanceDays(owner, 2.25);
    await goToPath(page, requestPath);
    await capture(page, 'Countdown', FULL_HEIGHT);
    await owner.api.post(`/access-requests/${request.id}/deny`, {});
    await goToPath(page, requestPath);
    await capture(page, 'Stopped');
  },

  async death({ openApp, capture }) {
    const { owner, sam, anna, requestPath } = await createPlan();
    const page = await openApp({ user: anna, path: requestPath });
    await capture(page, 'No request');
    await createAccessRequest(sam, 'death');
    await advanceDays(owner, 1);
    await goToPath(page, '/');
    await capture(page, 'Home, request on a shared vault');
    await press(page, 'Shared With Me', 'tab');
    await capture(page, 'Shared With Me, request waiting');
    await press(page, 'Sam reported');
    await capture(page, 'Confirm a death');
    await press(page, 'Confirm that Margaret has died');
    await capture(page, 'Confirm dialog');
    await press(page, 'Yes, I confirm');
    await waitForText(page, 'The death was confirmed');
    await advanceDays(owner, 7);
    const samPage = await openApp({ user: sam, path: `/vault/${owner.vaultId}` });
    await capture(samPage, 'Shared vault, access open');
    await press(samPage, 'Emergency access is open');
    await capture(samPage, 'Request open, requester');
  },
};
