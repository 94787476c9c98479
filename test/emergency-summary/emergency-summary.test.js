import { screen, waitFor } from '@testing-library/react-native';
import { createContact, createEntry, createGrantee, createUser, devApi } from '../support/api';
import { press, renderApp, setConnected } from '../support/render-app';

async function updateProfile(owner, fields) {
  const path = `/vaults/${owner.vaultId}/profile`;
  await owner.api.put(path, { ...(await owner.api.get(path)), ...fields });
}

test('offline, the health care directive is two taps from launch', async () => {
  const { anna } = await devApi.post('/dev/sample-family', {});
  const { adapters, terminate } = await renderApp({ user: anna });
  await press(/Margaret/);
  await waitFor(() => expect(screen.getAllByText('Saved on this phone')).toHaveLength(3));
  await terminate();
  await setConnected(adapters, false);

  await renderApp({ adapters });
  await press(/Margaret/);
  expect(await screen.findByText(/Penicillin/)).toBeOnTheScreen();
  await press('Open health care directive');

  expect(await screen.findByText(/Page 1 of/)).toBeOnTheScreen();
});

test('the call button dials a person on the call list', async () => {
  const owner = await createUser();
  const contact = { section: 'if_something_happens', kind: 'call_list', name: 'Ruth' };
  await createContact(owner, { ...contact, phone: '(555) 010-4477' });
  const location = `/vault/${owner.vaultId}/emergency-summary`;
  const { adapters } = await renderApp({ user: await createGrantee(owner), location });

  await press('Call Ruth');

  expect(adapters.linking.openUrl).toHaveBeenCalledWith('tel:5550104477');
});

test('a limited grantee sees only their sections, and is told what is missing', async () => {
  const owner = await createUser();
  await updateProfile(owner, { allergies: 'Penicillin' });
  await createEntry(owner, { section: 'family', type: 'pet', title: 'Biscuit' });
  const grantee = await createGrantee(owner, { level: 'limited', sections: ['family'] });

  await renderApp({ user: grantee, location: `/vault/${owner.vaultId}/emergency-summary` });

  expect(await screen.findByText('Biscuit')).toBeOnTheScreen();
  expect(screen.queryByText('Penicillin')).toBeNull();
  expect(screen.getByText(/Not shared with you: medical facts/)).toBeOnTheScreen();
});

test('checklist ticks survive a restart without a connection', async () => {
  const owner = await createUser();
  await createEntry(owner, { type: 'insurance', institution: 'Northfield Mutual' });
  const location = `/vault/${owner.vaultId}/checklist`;
  const { adapters, terminate } = await renderApp({ user: await createGrantee(owner), location });
  await press('Tell Northfield Mutual', 'checkbox');
  await terminate();
  await setConnected(adapters, false);

  await renderApp({ adapters, location });

  expect(await screen.findByRole('checkbox', { name: 'Tell Northfield Mutual' })).toBeChecked();
});
