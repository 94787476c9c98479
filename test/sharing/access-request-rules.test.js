import {
  getAvailableReasons,
  getRemainingTime,
  getWaitingProgress,
} from '../../src/utils/access-requests';

const NOW = '2027-01-10T12:00:00Z';

test.each([
  ['2027-01-13T12:00:00Z', '3 days'],
  ['2027-01-13T11:59:59Z', '3 days'],
  ['2027-01-12T16:30:00Z', '2 days, 4 hours'],
  ['2027-01-10T13:05:00Z', '1 hours, 5 minutes'],
  ['2027-01-10T12:00:01Z', '1 minutes'],
  ['2027-01-10T12:00:00Z', ''],
  ['2027-01-08T09:30:00Z', ''],
])('getRemainingTime until %s is "%s"', (deadline, expectedParts) => {
  const parts = getRemainingTime(deadline, NOW).map(({ count, unit }) => `${count} ${unit}`);

  expect(parts.join(', ')).toBe(expectedParts);
});

test.each([
  ['2027-01-09T12:00:00Z', '2027-01-13T12:00:00Z', 0.25],
  ['2027-01-01T12:00:00Z', '2027-01-02T12:00:00Z', 1],
  ['2027-01-10T12:05:00Z', '2027-01-11T12:05:00Z', 0],
])('getWaitingProgress from %s to %s is %d', (createdAt, opensAt, expectedProgress) => {
  expect(getWaitingProgress({ createdAt, opensAt }, NOW)).toBe(expectedProgress);
});

test.each([
  [{ reason: 'emergency', status: 'denied' }, ['emergency', 'death']],
  [{ reason: 'emergency', status: 'open' }, ['death']],
  [{ reason: 'death', status: 'waiting' }, ['emergency']],
  [{ reason: 'death', status: 'open' }, []],
])('getAvailableReasons beside %j is %j', (request, expectedReasons) => {
  expect(getAvailableReasons([request])).toEqual(expectedReasons);
});
