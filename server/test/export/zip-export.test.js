import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { readPdfPages, readZipEntries } from '../support/export-readers.js';
import { createMp4Bytes, createPdfBytes } from '../support/sample-files.js';
import { startTestServer } from '../support/test-server.js';
import { createDocument, createRecording } from '../support/uploads.js';
import {
  createContact,
  createEntry,
  createGrantee,
  createLetter,
  createReleasedLetter,
  getBody,
} from '../support/vault-fixtures.js';

const server = await startTestServer();

async function exportEntries(user, vaultId = user.vaultId) {
  return readZipEntries((await user.get(`/vaults/${vaultId}/export?format=zip`)).rawPayload);
}

test('holds each document and recording byte for byte', async () => {
  const owner = await server.createUser();
  const [pdf, audio] = [createPdfBytes(200_000), createMp4Bytes()];
  await createDocument(owner, { fileName: 'Will.pdf', content: pdf });
  await createRecording(owner, { title: 'For Kim', content: audio });

  const entries = await exportEntries(owner);

  assert.ok(pdf.equals(entries.get('Documents/Will.pdf')));
  assert.ok(audio.equals(entries.get('Recordings/For Kim.m4a')));
});

test('holds a letter as a text file', async () => {
  const owner = await server.createUser();
  await createLetter(owner, { title: 'For Kim', body: 'Dear Kim,\n愛' });

  const letter = (await exportEntries(owner)).get('Letters/For Kim.txt');

  assert.equal(letter.toString(), '\uFEFFFor Kim\r\n\r\nDear Kim,\r\n愛\r\n');
});

test('holds the exact text of a record in records.json', async () => {
  const owner = await server.createUser();
  const { vaultId, version, ...expectedEntry } = await createEntry(owner, {
    title: '東京',
    accountRef: '12345678',
  });

  const records = JSON.parse((await exportEntries(owner)).get('records.json'));

  assert.deepEqual(records.entries, [expectedEntry]);
});

test('holds nothing outside the sections of a limited grantee', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { level: 'limited', sections: ['family'] });
  const otherGrantee = await createGrantee(server, owner, { label: 'FORBIDDEN' });
  const profileUrl = `/vaults/${owner.vaultId}/profile`;
  getBody(await owner.put(profileUrl, { legalName: 'FORBIDDEN', version: 1 }));
  await createEntry(owner, { section: 'family', title: 'PERMITTED' });
  for (const section of ['financial', 'assets', 'digital', 'if_something_happens']) {
    await createEntry(owner, { section, title: 'FORBIDDEN' });
  }
  for (const section of ['profile', 'if_something_happens']) {
    await createContact(owner, { section, name: 'FORBIDDEN' });
  }
  await createDocument(owner, { fileName: 'FORBIDDEN' });
  await createRecording(owner, { title: 'FORBIDDEN', recipientShareIds: [grantee.share.id] });
  await createReleasedLetter(owner, [otherGrantee.share.id]);

  const entries = await exportEntries(grantee, owner.vaultId);

  assert.deepEqual([...entries.keys()], ['Binder.pdf', 'records.json', 'README.txt']);
  const pdfPages = await readPdfPages(entries.get('Binder.pdf'));
  const text = [...pdfPages, entries.get('records.json'), entries.get('README.txt')].join();
  assert.deepEqual(text.match(/PERMITTED|FORBIDDEN/g), ['PERMITTED', 'PERMITTED']);
});

test('holds a released letter for a messages-only recipient', async () => {
  const owner = await server.createUser();
  const recipient = await createGrantee(server, owner, { level: 'messages_only' });
  const letter = await createReleasedLetter(owner, [recipient.share.id]);

  const entries = await exportEntries(recipient, owner.vaultId);

  assert.ok(entries.has(`Letters/${letter.title}.txt`));
});

test('omits a damaged file, names it in README.txt, and keeps the others', async () => {
  const owner = await server.createUser();
  await createDocument(owner, { fileName: 'Intact.pdf' });
  const content = createPdfBytes(200_000);
  const { storageKey } = await createDocument(owner, { fileName: 'Damaged.pdf', content });
  const stored = Buffer.concat(await (await server.storage.readObject(storageKey)).toArray());
  stored[stored.length - 1] ^= 1;
  await server.storage.writeObject(storageKey, Readable.from(stored));

  const entries = await exportEntries(owner);

  const documentPaths = [...entries.keys()].filter((path) => path.startsWith('Documents/'));
  assert.deepEqual(documentPaths, ['Documents/Intact.pdf']);
  assert.match(entries.get('README.txt').toString(), /Documents\/Damaged\.pdf/);
});

test('answers 503 when storage is unavailable at the start', async (context) => {
  const owner = await server.createUser();
  await createDocument(owner);
  context.mock.method(server.storage, 'readObject', () => Promise.reject(new Error('offline')));

  const response = await owner.get(`/vaults/${owner.vaultId}/export?format=zip`);

  assert.equal(response.json().code, 'service_unavailable');
});

test('tells the owner who exported', async () => {
  const owner = await server.createUser();
  const grantee = await createGrantee(server, owner, { label: 'Kim' });

  await exportEntries(grantee, owner.vaultId);

  const [latest] = getBody(await owner.get(`/vaults/${owner.vaultId}/activity`));
  assert.deepEqual([latest.action, latest.actorLabel], ['exported', 'Kim']);
});
