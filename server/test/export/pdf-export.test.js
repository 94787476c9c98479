import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskAccountRef } from '../../src/modules/export/formatting.js';
import { readPdfPages } from '../support/export-readers.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument } from '../support/uploads.js';
import {
  assertError,
  createContact,
  createEntry,
  createGrantee,
  createLetter,
  createShare,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

async function exportPages(owner, query = 'format=pdf') {
  const response = await owner.get(`/vaults/${owner.vaultId}/export?${query}`);
  return readPdfPages(response.rawPayload);
}

async function exportText(owner, query) {
  return (await exportPages(owner, query)).join(' ');
}

const EXPECTED_MASKS = {
  12345678: '••••5678',
  1234: '••34',
  '12-3456 78': '••-••56 78',
  7: '•',
  '4111 1111 1111 9921': '•••• 9921',
};

for (const [accountRef, expectedMask] of Object.entries(EXPECTED_MASKS)) {
  test(`masks ${accountRef} as ${expectedMask}`, () => {
    assert.equal(maskAccountRef(accountRef), expectedMask);
  });
}

test('masks account numbers by default', async () => {
  const owner = await server.createUser();
  await createEntry(owner, { type: 'bank', accountRef: '12345678' });

  assert.match(await exportText(owner), /Account number ••••5678/);
});

test('prints account numbers in full on request', async () => {
  const owner = await server.createUser();
  await createEntry(owner, { accountRef: '12345678' });

  assert.match(await exportText(owner, 'format=pdf&revealAccountNumbers=true'), /12345678/);
});

test('prints Latin, Greek, Cyrillic and markup as typed', async () => {
  const owner = await server.createUser();
  await createEntry(owner, { title: '<b>Łódź</b> Αθήνα Київ' });

  assert.match(await exportText(owner), /<b>Łódź<\/b> Αθήνα Київ/);
});

test('prints a box for a character that the font lacks, and says so on the cover', async () => {
  const owner = await server.createUser();
  await createEntry(owner, { title: 'Bank 東京' });

  const [cover, ...otherPages] = await exportPages(owner);

  assert.match(otherPages.join(' '), /Bank □□/);
  assert.match(cover, /The ZIP export holds the exact text/);
});

test('leaves messages out', async () => {
  const owner = await server.createUser();
  await createLetter(owner, { title: 'Farewell', body: 'Farewell' });

  assert.doesNotMatch(await exportText(owner), /Farewell/);
});

test('numbers the people to call in the order that the owner chose', async () => {
  const owner = await server.createUser();
  const section = 'if_something_happens';
  const ana = await createContact(owner, { section, name: 'Ana' });
  const ben = await createContact(owner, { section, name: 'Ben' });
  await owner.put(`/vaults/${owner.vaultId}/call-order`, { contactIds: [ben.id, ana.id] });

  assert.match(await exportText(owner), /1\. Ben .*2\. Ana/);
});

test('lists a document with the location of its original', async () => {
  const owner = await server.createUser();
  await createDocument(owner, { fileName: 'Will.pdf', originalLocation: 'Fire safe' });

  assert.match(await exportText(owner), /Will\.pdf Paper original Fire safe/);
});

test('gives the page of a chapter in the contents, after notes that span pages', async () => {
  const owner = await server.createUser();
  await createEntry(owner, { notes: 'line\n'.repeat(120) });

  const pages = await exportPages(owner);

  const pageNumber = Number(pages[1].match(/Assets Nothing recorded (\d+)/)[1]);
  assert.match(pages[pageNumber - 1], new RegExp(`Assets .*Page ${pageNumber} of ${pages.length}`));
});

test('refuses an unknown time zone', async () => {
  const owner = await server.createUser();

  const response = await owner.get(`/vaults/${owner.vaultId}/export?format=pdf&timeZone=Moon`);

  assertError(response, 400, 'validation_failed');
});

test('keeps the access summary on one page for many people with long labels', async () => {
  const owner = await server.createUser({ displayLabel: 'M'.repeat(200) });
  for (let index = 0; index < 20; index += 1) {
    await createShare(owner, { label: 'W'.repeat(200), canRequestAccess: true });
  }

  assert.equal((await exportPages(owner, 'format=access_summary')).length, 1);
});

test('lists only current grantees in the access summary', async () => {
  const owner = await server.createUser();
  await createGrantee(server, owner, { label: 'Daughter' });
  await owner.delete(`/shares/${(await createShare(owner, { label: 'Neighbor' })).id}`);

  const text = await exportText(owner, 'format=access_summary');

  assert.deepEqual(text.match(/Daughter|Neighbor/g), ['Daughter']);
});

test('refuses the access summary to a grantee with full access', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { level: 'full' });

  const response = await grantee.get(`/vaults/${owner.vaultId}/export?format=access_summary`);

  assertError(response, 403, 'section_forbidden');
});
