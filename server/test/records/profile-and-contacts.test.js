import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';
import { assertError, buildContact, createContact, getBody } from '../support/vault-fixtures.js';

process.env.TZ = 'Asia/Tokyo';
const server = await startTestServer();

function putProfile(owner, fields) {
  return owner.put(`/vaults/${owner.vaultId}/profile`, { version: 1, ...fields });
}

async function getProfile(owner) {
  return getBody(await owner.get(`/vaults/${owner.vaultId}/profile`));
}

test('starts with an empty profile', async () => {
  const profile = await getProfile(await server.createUser());

  assert.deepEqual([profile.legalName, profile.dateOfBirth, profile.version], ['', null, 1]);
});

test('returns the date of birth unchanged on a server in Tokyo', async () => {
  const owner = await server.createUser();

  await putProfile(owner, { dateOfBirth: '1954-03-09' });

  assert.equal((await getProfile(owner)).dateOfBirth, '1954-03-09');
});

test('refuses a date of birth that is not in the calendar', async () => {
  const response = await putProfile(await server.createUser(), { dateOfBirth: '1954-02-30' });

  assert.deepEqual(getBody(response, 400).fields, { dateOfBirth: 'format' });
});

test('refuses a stale profile', async () => {
  const owner = await server.createUser();
  await putProfile(owner, { legalName: 'Margaret Lee' });

  assertError(await putProfile(owner, { legalName: 'Peggy' }), 409, 'version_conflict');
});

test("normalizes a contact's email address", async () => {
  const contact = await createContact(await server.createUser(), { email: ' Kim@Example.test' });

  assert.equal(contact.email, 'kim@example.test');
});

test("stores a contact's blank email address as null", async () => {
  assert.equal((await createContact(await server.createUser(), { email: ' ' })).email, null);
});

test("refuses a contact's malformed email address", async () => {
  const owner = await server.createUser();

  const response = await owner.post(
    `/vaults/${owner.vaultId}/contacts`,
    buildContact({ email: 'kim' }),
  );

  assert.deepEqual(getBody(response, 400).fields, { email: 'format' });
});

test('numbers the call list in the given order and leaves omitted contacts unordered', async () => {
  const owner = await server.createUser();
  const fields = { section: 'if_something_happens', kind: 'call_list' };
  const first = await createContact(owner, fields);
  const second = await createContact(owner, fields);
  await createContact(owner, fields);

  const response = await owner.put(`/vaults/${owner.vaultId}/call-order`, {
    contactIds: [second.id, first.id],
  });

  assert.deepEqual(
    getBody(response).map((contact) => contact.callOrder),
    [1, 0, null],
  );
});

test('keeps the call order when a contact is edited', async () => {
  const owner = await server.createUser();
  const contact = await createContact(owner, { section: 'if_something_happens' });
  await owner.put(`/vaults/${owner.vaultId}/call-order`, { contactIds: [contact.id] });

  const updated = getBody(await owner.put(`/contacts/${contact.id}`, { ...contact, name: 'Pat' }));

  assert.equal(updated.callOrder, 0);
});

test('refuses contact 1,001', async () => {
  const owner = await server.createUser();
  await server.query(
    `insert into contacts (id, vault_id, section, content)
     select gen_random_uuid(), $1, 'family', '' from generate_series(1, 1000)`,
    [owner.vaultId],
  );

  const response = await owner.post(`/vaults/${owner.vaultId}/contacts`, buildContact());

  assertError(response, 422, 'limit_exceeded');
});
