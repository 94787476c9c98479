import { i18n } from '../../src/i18n';
import { formatActivity, isActivityShown, markDayBoundaries } from '../../src/utils/activity';
import { describeChange } from '../../src/utils/activity-changes';

const ITEM = { recordType: 'entry', recordTitle: 'Checking', actorLabel: 'Anna', isOwner: false };

test.each([
  [{ action: 'updated' }, 'Anna changed “Checking”'],
  [{ action: 'updated', recordType: 'profile' }, 'Anna changed your profile'],
  [{ action: 'created', recordTitle: null }, 'Anna added an entry that has since been deleted'],
  [{ action: 'deleted', recordTitle: null, isOwner: true }, 'You deleted an entry'],
  [{ action: 'exported', recordType: 'vault' }, 'Anna saved a copy of the vault'],
  [{ action: 'share_left', actorLabel: null }, 'Someone left your vault'],
  [{ action: 'access_opened', actorLabel: null }, 'Emergency access opened'],
  [
    { action: 'created', recordTitle: '{{actor}} $t(common.ok)' },
    'Anna added “{{actor}} $t(common.ok)”',
  ],
])('the item %j reads "%s"', (fields, expectedSentence) => {
  expect(formatActivity(i18n.t, { ...ITEM, ...fields })).toBe(expectedSentence);
});

test('a changed account number is masked', () => {
  const change = { field: 'accountRef', before: '12345678', after: '87654321' };

  expect(describeChange(i18n.t, change, 'bank')).toEqual({
    label: 'Account number',
    before: '••••5678',
    after: '••••4321',
  });
});

test('a changed document category is shown by its name', () => {
  const change = { field: 'category', before: 'other', after: 'health_care_directive' };

  expect(describeChange(i18n.t, change).after).toBe('Health care directive');
});

test('only the downloads of grantees are shown', () => {
  const items = [true, false].map((isOwner) => ({ action: 'downloaded', isOwner }));

  expect(items.map(isActivityShown)).toEqual([false, true]);
});

test('the first item of each local day is marked', () => {
  const items = ['2027-01-09T18:00', '2027-01-09T00:01', '2027-01-08T23:59'].map((createdAt) => ({
    createdAt,
  }));

  expect(markDayBoundaries(items).map((item) => item.isFirstOfDay)).toEqual([true, false, true]);
});
