import { i18n } from '../../src/i18n';
import { getAccessPreview } from '../../src/utils/access-preview';
import { getPlanStatus } from '../../src/utils/emergency-plan';
import { getInviteEmailError, getShareFields } from '../../src/utils/share-form';
import { formatSummaryTopics } from '../../src/utils/share-text';
import { getSectionAudience, getShareStatus } from '../../src/utils/shares';

function buildShare(fields) {
  return {
    id: 'sam',
    inviteEmail: 'sam@example.test',
    status: 'accepted',
    level: 'limited',
    sections: ['family'],
    canRequestAccess: false,
    emergencySections: [],
    ...fields,
  };
}

function buildMessage(fields) {
  return { title: 'Thank you', status: 'private', recipientShareIds: ['sam'], ...fields };
}

test.each([
  [{ status: 'pending', emailStatus: 'sent' }, 'pending'],
  [{ status: 'pending', emailStatus: 'failed' }, 'email_failed'],
  [{ status: 'pending', emailStatus: 'failed', isExpired: true }, 'expired'],
  [{ status: 'accepted', emailStatus: 'failed' }, 'accepted'],
])('getShareStatus maps %j to %s', (fields, expectedStatus) => {
  expect(getShareStatus(buildShare(fields))).toBe(expectedStatus);
});

test.each([
  [
    ['profile', 'documents', 'if_something_happens'],
    'Find who to call, medical facts and key documents',
  ],
  [['documents'], 'Find key documents'],
  [['assets'], 'What to do first'],
])('formatSummaryTopics describes %j as "%s"', (sections, expectedText) => {
  expect(formatSummaryTopics(i18n.t, { sections })).toBe(expectedText);
});

describe('getSectionAudience', () => {
  test('separates editors from viewers and omits shares without access', () => {
    const [full, view] = [buildShare({ level: 'full' }), buildShare({ level: 'view' })];
    const others = [buildShare(), buildShare({ level: 'full', status: 'pending' })];

    const audience = getSectionAudience([full, view, ...others], 'financial');

    expect(audience).toEqual({ editors: [full], viewers: [view] });
  });

  test.each([
    ['waiting', 0],
    ['open', 1],
  ])('counts emergency sections of a %s request as %i viewers', (status, expectedCount) => {
    const shares = [buildShare({ emergencySections: ['financial'] })];

    const { viewers } = getSectionAudience(shares, 'financial', [{ status, reason: 'emergency' }]);

    expect(viewers).toHaveLength(expectedCount);
  });

  test('has no editor while a death request is open', () => {
    const requests = [{ status: 'open', reason: 'death' }];

    const { editors } = getSectionAudience([buildShare({ level: 'full' })], 'assets', requests);

    expect(editors).toEqual([]);
  });
});

describe('the invitation form', () => {
  test.each([
    ['sam@example', {}, 'invalid'],
    ['sam@example.test, ruth@example.test', {}, 'invalid'],
    [' Owner@Example.test', {}, 'self'],
    ['SAM@example.test ', { status: 'accepted' }, 'duplicate'],
    ['sam@example.test', { status: 'pending' }, 'duplicate'],
    ['sam@example.test', { status: 'pending', isExpired: true }, null],
    ['sam@example.test', { status: 'left' }, null],
  ])('validates %j against an existing share %j as %s', (email, fields, expectedError) => {
    const context = { ownEmail: 'owner@example.test', shares: [buildShare(fields)] };

    expect(getInviteEmailError(email, context)).toBe(expectedError);
  });

  test('omits an unchanged email, so that the token stays valid', () => {
    const values = { inviteEmail: ' Sam@example.test', label: 'Sam', level: 'view', sections: [] };

    expect(getShareFields(values, buildShare())).not.toHaveProperty('inviteEmail');
  });
});

describe('getPlanStatus', () => {
  test('ignores a pending share that has no part in the plan', () => {
    const status = getPlanStatus([buildShare({ status: 'pending' })], []);

    expect(status).toEqual({ isRequesterMissing: false, unacceptedShares: [] });
  });

  test('reports the pending recipient of a message marked for death', () => {
    const share = buildShare({ status: 'pending' });

    const status = getPlanStatus([share], [buildMessage({ releaseOnDeath: true })]);

    expect(status.unacceptedShares).toEqual([share]);
  });

  test('reports a plan that nobody can start', () => {
    const status = getPlanStatus([buildShare({ emergencySections: ['financial'] })], []);

    expect(status.isRequesterMissing).toBe(true);
  });
});

describe('getAccessPreview', () => {
  function getPreview(fields, messages = []) {
    const share = buildShare(fields);
    return getAccessPreview(i18n.t, { share, shares: [share], messages });
  }

  test('names only the sections that an emergency adds', () => {
    const preview = getPreview({ canRequestAccess: true, emergencySections: ['family', 'assets'] });

    expect(preview.emergency[0]).toBe('Also Assets, to read only.');
  });

  test('says that a pending invitee gets nothing in an emergency without accepting', () => {
    const preview = getPreview({ status: 'pending', canRequestAccess: true });

    expect(preview.emergency.at(-1)).toBe('Only if they have accepted by then.');
  });

  test('promises nothing for an emergency while nobody can ask', () => {
    const preview = getPreview({ emergencySections: ['assets'] });

    expect(preview.emergency).toEqual([
      'The same as today, because nobody can ask for access yet.',
    ]);
  });

  test('lists only the marked messages for this person after a death', () => {
    const preview = getPreview({ canRequestAccess: true }, [
      buildMessage({ title: 'Marked', releaseOnDeath: true }),
      buildMessage({ title: 'Unmarked' }),
      buildMessage({ title: 'For Anna', releaseOnDeath: true, recipientShareIds: ['anna'] }),
    ]);

    expect(preview.death.at(-1)).toBe('Gets your message “Marked”.');
  });

  test('says that full access becomes read-only after a death', () => {
    const preview = getPreview({ level: 'full', canRequestAccess: true });

    expect(preview.death).toEqual(['Every section, but can no longer change anything.']);
  });
});
