import { i18n } from '../../src/i18n';
import { formatSpokenDuration } from '../../src/utils/duration';
import { getDeliveryWarnings, getRecipientOptions } from '../../src/utils/messages';
import { toMeterLevel } from '../../src/utils/recording';

function buildShare(fields) {
  return { id: 'anna', label: 'Anna', status: 'accepted', canRequestAccess: false, ...fields };
}

function getWarningReasons(messageFields, shares) {
  const message = { status: 'private', recipientShareIds: ['anna'], ...messageFields };
  return getDeliveryWarnings(message, shares).map(({ reason }) => reason);
}

test.each([
  [{ status: 'accepted' }, []],
  [{ status: 'pending' }, ['pending']],
  [{ status: 'pending', isExpired: true }, ['expired']],
  [{ status: 'declined' }, ['declined']],
  [{ status: 'revoked' }, ['revoked']],
  [{ status: 'left' }, ['left']],
])('a recipient with share %j gives the warnings %j', (shareFields, expectedReasons) => {
  expect(getWarningReasons({}, [buildShare(shareFields)])).toEqual(expectedReasons);
});

test('delivery after death needs someone who may request access', () => {
  expect(getWarningReasons({ releaseOnDeath: true }, [buildShare()])).toEqual(['no_requester']);
});

test('delivery after death needs a recipient', () => {
  const shares = [buildShare({ canRequestAccess: true })];

  const reasons = getWarningReasons({ releaseOnDeath: true, recipientShareIds: [] }, shares);

  expect(reasons).toEqual(['no_recipient']);
});

test('a revoked share is an option only while it is a recipient', () => {
  const shares = ['anna', 'david'].map((id) => buildShare({ id, status: 'revoked' }));

  expect(getRecipientOptions(shares, ['david']).map(({ value }) => value)).toEqual(['david']);
});

test.each([
  [0, '0 seconds'],
  [61, '1 minute 1 second'],
  [600, '10 minutes'],
])('%d s is spoken as "%s"', (durationSec, expectedText) => {
  expect(formatSpokenDuration(i18n.t, durationSec)).toBe(expectedText);
});

test.each([
  [-160, 0],
  [0, 1],
])('a level of %d dB is the meter level %d', (levelDb, expectedLevel) => {
  expect(toMeterLevel(levelDb)).toBe(expectedLevel);
});
