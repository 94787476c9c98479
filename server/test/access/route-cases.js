import {
  createDocument,
  createRecording,
  uploadDocument,
  uploadRecording,
} from '../support/uploads.js';
import {
  buildContact,
  buildEntry,
  buildLetter,
  buildShare,
  createAccessRequest,
  createContact,
  createEntry,
  createLetter,
  createShare,
  getBody,
} from '../support/vault-fixtures.js';
import {
  ALL_SECTION_READERS,
  EDITORS,
  FAMILY_READERS,
  getShareIds,
  GRANTEES,
  MEMBERS,
} from './callers.js';

// One case per operationId. `send(caller, {target, vaultUrl, ...callers})` makes the request, and
// `createTarget(callers)` creates the record that it acts on, anew for each caller. A refused caller
// gets `refusal`, or `outsiderRefusal` if they have no accepted share.

const OWNER = ['owner'];
const READ = { refusal: 'section_forbidden', outsiderRefusal: 'access_removed' };
const CREATE = { refusal: 'write_forbidden', outsiderRefusal: 'access_removed' };
const WRITE = { refusal: 'write_forbidden' };

function readCase(allowed, path) {
  return { ...READ, allowed, send: (caller, { vaultUrl }) => caller.get(`${vaultUrl}${path}`) };
}

function createCase(allowed, path, buildBody) {
  const send = (caller, { vaultUrl }) => caller.post(`${vaultUrl}${path}`, buildBody());
  return { ...CREATE, allowed, send };
}

/** Sends the target back as the body, which is a valid update of each kind of record. */
function writeCase(allowed, create, method, pathTemplate) {
  return {
    ...WRITE,
    allowed,
    createTarget: ({ owner }) => create(owner),
    send(caller, { target }) {
      const url = pathTemplate.replace(/:(\w+)/, (match, field) => target[field]);
      return caller[method](url, target);
    },
  };
}

function requestCase(allowed, reason, action) {
  return {
    ...WRITE,
    allowed,
    createTarget: ({ view }) => createAccessRequest(view, reason),
    send: (caller, { target }) => caller.post(`/access-requests/${target.id}/${action}`),
  };
}

function invitationCase(action) {
  return {
    allowed: ['pending'],
    refusal: 'not_found',
    send: (caller, { pending }) => caller.post(`/shares/${action}`, { shareId: pending.share.id }),
  };
}

/** A list that anyone may request. It counts as allowed when it mentions the vault. */
function listCase(allowed, url) {
  return { allowed, refusal: 'absent', isFilteredList: true, send: (caller) => caller.get(url) };
}

async function getProfile(owner) {
  return getBody(await owner.get(`/vaults/${owner.vaultId}/profile`));
}

async function createUndoableEdit({ owner, full }) {
  const entry = await createEntry(owner);
  await full.put(`/entries/${entry.id}`, entry);
  return getBody(await owner.get(`/vaults/${owner.vaultId}/activity?limit=1`))[0];
}

async function createAddressedRecording(callers, status) {
  const { owner } = callers;
  const { id } = await createRecording(owner, { recipientShareIds: getShareIds(callers) });
  return getBody(await owner.put(`/messages/${id}`, { status }));
}

function downloadCase(allowed, createTarget) {
  const send = (caller, { target }) => caller.get(`/files/${target.storageKey}`);
  return { allowed, refusal: 'not_found', createTarget, send };
}

export const ROUTE_CASES = {
  listVaults: listCase([...MEMBERS, 'revoked'], '/vaults'),
  getVault: readCase(MEMBERS, ''),
  leaveVault: {
    ...WRITE,
    allowed: [...GRANTEES, 'revoked'],
    send: (caller, { vaultUrl }) => caller.post(`${vaultUrl}/leave`),
  },

  getProfile: readCase(ALL_SECTION_READERS, '/profile'),
  updateProfile: writeCase(EDITORS, getProfile, 'put', '/vaults/:vaultId/profile'),
  reviewProfile: writeCase(EDITORS, getProfile, 'post', '/vaults/:vaultId/profile/review'),

  listEntries: readCase(ALL_SECTION_READERS, '/entries?section=financial'),
  'listEntries of every section': readCase(MEMBERS, '/entries'),
  createEntry: createCase(EDITORS, '/entries', () => buildEntry({ section: 'family' })),
  updateEntry: writeCase(EDITORS, createEntry, 'put', '/entries/:id'),
  reviewEntry: writeCase(EDITORS, createEntry, 'post', '/entries/:id/review'),
  deleteEntry: writeCase(OWNER, createEntry, 'delete', '/entries/:id'),

  listContacts: readCase(FAMILY_READERS, '/contacts?section=family'),
  createContact: createCase(EDITORS, '/contacts', buildContact),
  updateContact: writeCase(EDITORS, createContact, 'put', '/contacts/:id'),
  reviewContact: writeCase(EDITORS, createContact, 'post', '/contacts/:id/review'),
  deleteContact: writeCase(OWNER, createContact, 'delete', '/contacts/:id'),
  setCallOrder: {
    ...CREATE,
    allowed: EDITORS,
    createTarget: ({ owner }) => createContact(owner, { section: 'if_something_happens' }),
    send: (caller, { vaultUrl, target }) =>
      caller.put(`${vaultUrl}/call-order`, { contactIds: [target.id] }),
  },

  listDocuments: readCase(ALL_SECTION_READERS, '/documents'),
  uploadDocument: {
    ...CREATE,
    allowed: EDITORS,
    send: (caller, { owner }) => uploadDocument(caller, { vaultId: owner.vaultId }),
  },
  updateDocument: writeCase(EDITORS, createDocument, 'put', '/documents/:id'),
  deleteDocument: writeCase(OWNER, createDocument, 'delete', '/documents/:id'),
  deleteFile: writeCase(OWNER, createDocument, 'delete', '/files/:storageKey'),
  downloadFile: downloadCase(ALL_SECTION_READERS, ({ owner }) => createDocument(owner)),
  'downloadFile of a private recording': downloadCase(OWNER, (callers) =>
    createAddressedRecording(callers, 'private'),
  ),
  'downloadFile of a released recording': downloadCase(MEMBERS, (callers) =>
    createAddressedRecording(callers, 'released'),
  ),

  listMessages: readCase(MEMBERS, '/messages'),
  createLetter: createCase(OWNER, '/messages', buildLetter),
  uploadRecording: {
    ...CREATE,
    allowed: OWNER,
    send: (caller, { owner }) => uploadRecording(caller, { vaultId: owner.vaultId }),
  },
  updateMessage: writeCase(OWNER, createLetter, 'put', '/messages/:id'),
  deleteMessage: writeCase(OWNER, createLetter, 'delete', '/messages/:id'),

  listShares: listCase(OWNER, '/shares'),
  createShare: {
    ...WRITE,
    allowed: OWNER,
    send: (caller, { owner }) => caller.post('/shares', buildShare({ vaultId: owner.vaultId })),
  },
  updateShare: writeCase(OWNER, createShare, 'put', '/shares/:id'),
  resendInvitation: writeCase(OWNER, createShare, 'post', '/shares/:id/resend'),
  revokeShare: writeCase(OWNER, createShare, 'delete', '/shares/:id'),
  listInvitations: listCase(['pending'], '/invitations'),
  previewInvitation: invitationCase('preview'),
  acceptInvitation: invitationCase('accept'),
  declineInvitation: invitationCase('decline'),

  getEmergencyPlan: readCase(OWNER, '/emergency-plan'),
  updateEmergencyPlan: {
    ...WRITE,
    allowed: OWNER,
    send: (caller, { vaultUrl }) =>
      caller.put(`${vaultUrl}/emergency-plan`, { waitingPeriodDays: 3 }),
  },
  listAccessRequests: readCase(MEMBERS, '/access-requests'),
  createAccessRequest: createCase(GRANTEES, '/access-requests', () => ({ reason: 'emergency' })),
  approveAccessRequest: requestCase(OWNER, 'emergency', 'approve'),
  denyAccessRequest: requestCase(OWNER, 'emergency', 'deny'),
  confirmAccessRequest: requestCase(['full', 'limited', 'messagesOnly'], 'death', 'confirm'),
  cancelAccessRequest: requestCase(['view'], 'emergency', 'cancel'),

  listActivity: readCase(OWNER, '/activity'),
  undoActivity: {
    ...WRITE,
    allowed: OWNER,
    createTarget: createUndoableEdit,
    send: (caller, { target }) => caller.post(`/activity/${target.id}/undo`),
  },
  exportVault: readCase(MEMBERS, '/export?format=zip'),
  'exportVault as an access summary': readCase(OWNER, '/export?format=access_summary'),
};
