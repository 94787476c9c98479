import { screen, waitFor } from '@testing-library/react-native';
import { createEntry, createGrantee, createUser, devApi, PASSWORD } from '../support/api';
import { fillField, press, renderApp, returnToForeground } from '../support/render-app';
import { advanceDays, createAccessRequest, createInvitation, createLetter } from './support';

async function createPlan() {
  const owner = await createUser('Margaret');
  const grantee = await createGrantee(owner, {
    label: 'Sam',
    level: 'limited',
    sections: ['family'],
    canRequestAccess: true,
    emergencySections: ['financial'],
  });
  return { owner, grantee, requestPath: `/vault/${owner.vaultId}/access-request` };
}

async function submitRequest(reasonLabel) {
  await press(reasonLabel, 'radio');
  await press('Ask for access');
  await press('Send request');
}

function listRequests(owner) {
  return owner.api.get(`/vaults/${owner.vaultId}/access-requests`);
}

test('an owner plans, two grantees report a death, access opens and the owner closes it', async () => {
  const owner = await createUser('Margaret');
  const sam = await createGrantee(owner, { label: 'Sam', level: 'limited', sections: ['family'] });
  const anna = await createGrantee(owner, { label: 'Anna', level: 'full' });
  await createEntry(owner, { title: 'Checking' });
  await createLetter(owner, sam.share, { title: 'Thank you', releaseOnDeath: true });
  await createLetter(owner, sam.share, { title: 'Never sent' });

  let app = await renderApp({ user: owner, location: '/share/emergency-plan' });
  await press('3 days', 'radio');
  await screen.findByText('The wait is now 3 days');
  await press(/^Sam/);
  await press('Sam can ask for emergency access', 'switch');
  await press('Financial', 'checkbox');
  await screen.findByText(/Gets your message “Thank you”/);
  await press('Save plan');
  await press('Not now');
  await app.terminate();

  const samApp = await renderApp({ user: sam, location: `/vault/${owner.vaultId}` });
  await press(/Ask for emergency access/);
  await submitRequest('Margaret has died');
  await screen.findByText(/^3 days.* left$/);
  await samApp.terminate();

  app = await renderApp({ user: anna });
  await press(/Sam reported Margaret’s death/);
  await press('Confirm that Margaret has died');
  await press('Yes, I confirm');
  await screen.findByText(/The death was confirmed/);
  await app.terminate();

  await advanceDays(owner, 3);
  app = await renderApp({ adapters: samApp.adapters, location: `/vault/${owner.vaultId}` });
  await screen.findByText('Thank you');
  expect(screen.queryByText('Never sent')).toBeNull();
  await press(/^Financial/);
  await screen.findByText('Checking');
  await app.terminate();

  app = await renderApp({ user: owner });
  await press('I’m fine, close access');
  await press('Close it');
  await fillField('Password', PASSWORD);
  await press('Confirm');
  await screen.findByText('Emergency access closed');
  await app.terminate();

  await renderApp({ adapters: samApp.adapters, location: `/vault/${owner.vaultId}` });
  await screen.findByText('Family');
  await waitFor(() => expect(screen.queryByText(/^(Financial|Thank you)$/)).not.toBeOnTheScreen());
});

test('shows a new request on Home, where the owner stops it with one tap', async () => {
  const { owner, grantee } = await createPlan();
  const { adapters, runtime } = await renderApp({ user: owner });
  await screen.findByText('Financial');
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  await createAccessRequest(grantee);
  await returnToForeground(adapters);

  await press('I’m fine, stop this');

  await screen.findByText('Request stopped');
  expect(await listRequests(owner)).toMatchObject([{ status: 'denied' }]);
});

test('lets the owner open an emergency request early', async () => {
  const { owner, grantee } = await createPlan();
  await createAccessRequest(grantee);
  await renderApp({ user: owner });

  await press('See details');
  await press('Open it now');
  await press('Open it');

  expect(await screen.findByText('What is open')).toBeOnTheScreen();
});

test('does not offer to open a death request early', async () => {
  const { owner, grantee, requestPath } = await createPlan();
  await createAccessRequest(grantee, 'death');

  await renderApp({ user: owner, location: requestPath });

  await screen.findByText('What would open');
  expect(screen.queryByRole('button', { name: 'Open it now' })).toBeNull();
});

test('lets the requester cancel a waiting request', async () => {
  const { owner, grantee, requestPath } = await createPlan();
  await createAccessRequest(grantee);
  await renderApp({ user: grantee, location: requestPath });

  await press('Cancel my request');
  await press('Yes, cancel it');

  await screen.findByText('Request canceled');
  expect(await listRequests(owner)).toMatchObject([{ status: 'cancelled' }]);
});

test('tells a stopped requester when they can ask again', async () => {
  const { owner, grantee, requestPath } = await createPlan();
  const request = await createAccessRequest(grantee);
  await owner.api.post(`/access-requests/${request.id}/deny`, {});

  await renderApp({ user: grantee, location: requestPath });

  expect(await screen.findByText(/Margaret stopped your last request/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask for access' })).toBeNull();
});

test('says that no wait has started when the owner cannot be mailed', async () => {
  const { owner, grantee, requestPath } = await createPlan();
  await devApi.post('/dev/smtp-failures', { to: owner.email });
  await renderApp({ user: grantee, location: requestPath });

  await submitRequest('A medical emergency');

  expect(await screen.findByText(/no wait has started/)).toBeOnTheScreen();
  expect(await listRequests(owner)).toEqual([]);
});

test('warns on Home while someone in the plan has not accepted', async () => {
  const owner = await createUser();
  await createInvitation(owner, { label: 'Ruth', canRequestAccess: true });

  await renderApp({ user: owner });

  expect(await screen.findByText('Your emergency plan can’t reach them')).toBeOnTheScreen();
});

test('ends the warning when the owner removes a person who declined from the plan', async () => {
  const [owner, invitee] = await Promise.all([createUser(), createUser('Ruth')]);
  const fields = { label: 'Ruth', inviteEmail: invitee.email, canRequestAccess: true };
  const share = await createInvitation(owner, fields);
  await invitee.api.post('/shares/decline', { shareId: share.id });
  await renderApp({ user: owner });

  await press('Ruth declined your invitation');
  await press('Remove from my emergency plan');
  await press('Remove');

  await screen.findByRole('heading', { name: 'My Vault' });
  expect(screen.queryByText('Ruth declined your invitation')).toBeNull();
});

test('warns that inviting someone again clears their emergency access', async () => {
  const { owner, grantee } = await createPlan();
  await grantee.api.post(`/vaults/${owner.vaultId}/leave`, {});
  await renderApp({ user: owner, location: `/share/form?id=${grantee.share.id}` });

  await press('Send invitation');

  expect(await screen.findByText(/clears their emergency access/)).toBeOnTheScreen();
});

test('offers two-step verification when the plan gets its first requester', async () => {
  const owner = await createUser();
  const { share } = await createGrantee(owner, { label: 'Anna' });
  await renderApp({ user: owner, location: `/share/emergency-form?id=${share.id}` });

  await press('Anna can ask for emergency access', 'switch');
  await press('Save plan');
  await press('Turn it on');

  expect(await screen.findByRole('heading', { name: 'Two-step verification' })).toBeOnTheScreen();
});
