import { randomUUID } from 'node:crypto';

function buildRecord(fields) {
  const timestamp = new Date().toISOString();
  return { id: randomUUID(), notes: '', createdAt: timestamp, updatedAt: timestamp, ...fields };
}

export function buildEntry(fields) {
  return buildRecord({ section: 'financial', type: 'bank', title: 'Checking', ...fields });
}

export function buildContact(fields) {
  return buildRecord({ section: 'family', kind: 'child', name: 'Anna', relation: '', ...fields });
}

/** What useVaultContent returns, with `messages`, for the rules that need no server. */
export function buildContent(fields) {
  return { profile: null, entries: [], contacts: [], documents: [], messages: [], ...fields };
}
