import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createEmail,
  createEntry,
  createGrantee,
  createUser,
  devApi,
  waitForInvitationToken,
} from '../support/api';
import { fillField, navigate, press, renderApp, returnToForeground } from '../support/render-app';
import { advanceDays, createInvitation, createLetter } from './support';

async function fillInvitation(email, label = 'Sam') {
  await fillField('Their email', email);
  await fillField('What you call them', label);
  await press('Family', 'checkbox');
  await press('Send invitation');
}

/** On iOS the picker is mounted only after its field has been pressed. */
async function selectLevel(level) {
  if (Platform.OS === 'ios') await press('What they can see');
  const controls = await screen.findAllByLabelText('What they can see');
  await act(async () => fireEvent(controls.at(-1), 'valueChange', level));
}

/** Returns everything that the app has stored for the account, decrypted, as one string. */
async function readStoredText({ accountStorage }) {
  const keys = await accountStorage.listKeys();
  return JSON.stringify(await Promise.all(keys.map(accountStorage.read)));
}

async function renderSharedSection(shareFields) {
  const owner = await createUser();
  await createEntry(owner, { title: 'Checking' });
  const grantee = await createGrantee(owner, shareFields);
  const app = await renderApp({
    user: grantee,
    location: `/vault/${owner.vaultId}/sections/financial`,
  });
  await screen.findByText('Checking');
  await waitFor(async () => expect(await readStoredText(app.runtime)).toContain('Checking'));
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
  return { owner, grantee, ...app };
}

describe('inviting', () => {
  test('acceptance check 7: a Limited invitee accepts and sees only Family, read-only', async () => {
    const [owner, invitee] = await Promise.all([createUser('Margaret'), createUser('Sam')]);
    await createEntry(owner, { section: 'family', type: 'pet', title: 'Biscuit' });
    const ownerApp = await renderApp({ user: owner, location: '/sharing' });
    await press('Invite someone');
    await fillInvitation(` ${invitee.email.toUpperCase()}`);
    expect(await screen.findByText(invitee.email)).toBeOnTheScreen();
    await press('Yes, send it');
    await screen.findByText('Invited');
    await ownerApp.terminate();

    const token = await waitForInvitationToken(invitee.email);
    await renderApp({ user: invitee, location: `/invitation?token=${token}` });
    await press('Accept');

    await screen.findByRole('heading', { name: 'Margaret’s vault' });
    expect(screen.queryByText(/^(Profile|Financial|Documents|Assets|Digital Life)$/)).toBeNull();
    await press(/^Family/);
    await press(/Biscuit/);
    await screen.findByRole('heading', { name: 'Biscuit' });
    expect(screen.queryByRole('button', { name: /^(Add|Edit|Delete)/ })).toBeNull();
  });

  test('acceptance check 10: inviting one’s own email, even in capitals, is refused', async () => {
    const owner = await createUser();
    await renderApp({ user: owner, location: '/share/form' });

    await fillInvitation(owner.email.toUpperCase());

    expect(await screen.findByText("You can't invite yourself.")).toBeOnTheScreen();
    expect(await owner.api.get('/shares')).toEqual([]);
  });

  test('keeps the share and offers to resend when the mail server fails', async () => {
    const email = createEmail();
    await devApi.post('/dev/smtp-failures', { to: email });
    await renderApp({ user: await createUser(), location: '/share/form' });
    await fillInvitation(email);
    await press('Yes, send it');
    await screen.findByText(/The email was not sent/);
    await devApi.delete('/dev/smtp-failures', { data: { to: email } });

    await press('Resend invitation');

    expect(await screen.findByText('Invitation sent to Sam')).toBeOnTheScreen();
    expect(await waitForInvitationToken(email)).toBeTruthy();
  });

  test('sends a new invitation to a corrected email', async () => {
    const owner = await createUser();
    const share = await createInvitation(owner);
    const correctedEmail = createEmail();
    await renderApp({ user: owner, location: `/share/${share.id}` });

    await press(/Change email or access/);
    await fillField('Their email', correctedEmail);
    await press('Save');
    await press('Yes, send it');

    await screen.findByText('Invitation sent to Sam');
    expect(await waitForInvitationToken(correctedEmail)).toBeTruthy();
  });

  test('lists the messages that a revoked person would get before inviting them again', async () => {
    const owner = await createUser();
    const { share } = await createGrantee(owner);
    const letter = await createLetter(owner, share, { title: 'For your wedding day' });
    await owner.api.put(`/messages/${letter.id}`, { status: 'released' });
    await owner.api.delete(`/shares/${share.id}`);
    await renderApp({ user: owner, location: `/share/${share.id}` });

    await press('Invite again');
    await press('Send invitation');

    expect(await screen.findByText(/will get .*“For your wedding day”/)).toBeOnTheScreen();
  });

  test.each([
    ['revocation', (owner, _, share) => owner.api.delete(`/shares/${share.id}`)],
    ['decline', (_, invitee, { id }) => invitee.api.post('/shares/decline', { shareId: id })],
    ['expiry', (owner) => advanceDays(owner, 15)],
  ])('reuses the row and invalidates the old link after %s', async (_, endInvitation) => {
    const [owner, invitee] = await Promise.all([createUser(), createUser('Sam')]);
    const share = await createInvitation(owner, { inviteEmail: invitee.email });
    const oldToken = await waitForInvitationToken(invitee.email);
    await endInvitation(owner, invitee, share);
    await renderApp({ user: owner, location: '/share/form' });

    await fillInvitation(invitee.email);
    await press('Yes, send it');
    await screen.findByText('Invitation sent to Sam');
    await navigate(`/invitation?token=${oldToken}`);

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
    expect(await owner.api.get('/shares')).toMatchObject([{ id: share.id, status: 'pending' }]);
  });
});

describe('changing access', () => {
  test('saves another level for an accepted share', async () => {
    const owner = await createUser();
    const { share } = await createGrantee(owner, { level: 'view' });
    await renderApp({ user: owner, location: `/share/${share.id}` });

    await press(/Change access/);
    await selectLevel('messages_only');
    await press('Save');

    expect(await screen.findByText('No sections.')).toBeOnTheScreen();
  });

  test('acceptance check 9: after a revocation the next load shows "Access removed"', async () => {
    const owner = await createUser();
    const grantee = await createGrantee(owner, { label: 'Anna' });
    const ownerApp = await renderApp({ user: owner, location: '/sharing' });
    await press(new RegExp(grantee.email));
    await press('Revoke access');
    await press('Revoke');
    await screen.findByText('Anna no longer has access');
    await ownerApp.terminate();

    await renderApp({ user: grantee, location: `/vault/${owner.vaultId}` });

    expect(await screen.findByRole('heading', { name: 'Access removed' })).toBeOnTheScreen();
  });

  test('removes a revoked vault from the open screen and from storage', async () => {
    const { owner, grantee, adapters, runtime } = await renderSharedSection({ level: 'view' });

    await owner.api.delete(`/shares/${grantee.share.id}`);
    await returnToForeground(adapters);

    await screen.findByRole('heading', { name: 'Access removed' });
    expect(screen.queryByText('Checking')).toBeNull();
    await waitFor(async () => expect(await readStoredText(runtime)).not.toContain('Checking'));
  });

  test('removes a section that is no longer shared from the open screen and storage', async () => {
    const { owner, grantee, adapters, runtime } = await renderSharedSection({ level: 'view' });

    await owner.api.put(`/shares/${grantee.share.id}`, { level: 'limited', sections: ['family'] });
    await returnToForeground(adapters);

    await waitFor(() => expect(screen.queryByText('Checking')).not.toBeOnTheScreen());
    await waitFor(async () => expect(await readStoredText(runtime)).not.toContain('Checking'));
  });

  test('removes a section that is no longer shared although its list fails to load', async () => {
    const { owner, grantee, adapters, runtime } = await renderSharedSection({ level: 'view' });
    await owner.api.put(`/shares/${grantee.share.id}`, { level: 'limited', sections: ['family'] });
    const fault = { token: grantee.token, method: 'GET', route: '/vaults/:id/entries' };
    await devApi.post('/dev/faults', { ...fault, status: 503 });

    await returnToForeground(adapters);

    await waitFor(async () => expect(await readStoredText(runtime)).not.toContain('Checking'));
  });

  test('dismisses a revoked vault from Shared With Me', async () => {
    const owner = await createUser('Margaret');
    const grantee = await createGrantee(owner);
    await owner.api.delete(`/shares/${grantee.share.id}`);
    await renderApp({ user: grantee, location: `/vault/${owner.vaultId}` });

    await press('Back to Shared With Me');
    await press('Dismiss Margaret’s vault');

    expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  });

  test('lets a grantee leave a vault', async () => {
    const owner = await createUser('Margaret');
    await renderApp({ user: await createGrantee(owner), location: '/shared' });

    await press(/^Margaret’s vault/);
    await press('Leave this vault');
    await press('Leave');

    await screen.findByText('Nothing shared yet');
    expect(await owner.api.get('/shares')).toMatchObject([{ status: 'left' }]);
  });
});
