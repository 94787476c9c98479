import { createGrantee, createInvitee } from '../support/vault-fixtures.js';

export const EDITORS = ['owner', 'full'];
export const ALL_SECTION_READERS = [...EDITORS, 'view'];
/** The limited grantee reads only Family. */
export const FAMILY_READERS = [...ALL_SECTION_READERS, 'limited'];
export const MEMBERS = [...FAMILY_READERS, 'messagesOnly'];
export const GRANTEES = MEMBERS.slice(1);
export const OUTSIDERS = ['pending', 'declined', 'revoked', 'stranger'];
export const CALLER_KINDS = [...MEMBERS, ...OUTSIDERS];

/** One vault, and a user of each kind. Every share may request emergency access. */
export async function createCallers(server) {
  const owner = await server.createUser();
  const fullRights = { level: 'full', canRequestAccess: true };
  const [full, view, limited, messagesOnly, revoked, pending, declined, stranger] =
    await Promise.all([
      createGrantee(server, owner, fullRights),
      createGrantee(server, owner, { ...fullRights, level: 'view' }),
      createGrantee(server, owner, { ...fullRights, level: 'limited', sections: ['family'] }),
      createGrantee(server, owner, { ...fullRights, level: 'messages_only' }),
      createGrantee(server, owner, fullRights),
      createInvitee(server, owner, fullRights),
      createInvitee(server, owner, fullRights),
      server.createUser(),
    ]);
  await owner.delete(`/shares/${revoked.share.id}`);
  await declined.post('/shares/decline', { shareId: declined.share.id });
  return { owner, full, view, limited, messagesOnly, pending, declined, revoked, stranger };
}

export function getShareIds(callers) {
  return Object.values(callers).flatMap(({ share }) => (share ? [share.id] : []));
}

/** Calls `getOutcome(caller, kind)` for each kind in turn, the owner last. */
export async function collectOutcomes(callers, getOutcome) {
  const outcomes = {};
  for (const kind of CALLER_KINDS.toReversed())
    outcomes[kind] = await getOutcome(callers[kind], kind);
  return outcomes;
}
