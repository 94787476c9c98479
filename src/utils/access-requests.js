import dayjs from 'dayjs';

const REQUEST_REASONS = ['emergency', 'death'];
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Waiting requests sort before open ones, because the owner can still prevent those. */
export function getActiveRequests(requests) {
  return [
    ...requests.filter((request) => request.status === 'waiting'),
    ...requests.filter((request) => request.status === 'open'),
  ];
}

export function isAccessOpen(requests) {
  return requests.some((request) => request.status === 'open');
}

export function isDeathRequestOpen(requests) {
  return isAccessOpen(requests.filter((request) => request.reason === 'death'));
}

/** A vault has one active request per reason at most. An open death request covers both. */
export function getAvailableReasons(requests) {
  if (isDeathRequestOpen(requests)) return [];
  const activeReasons = getActiveRequests(requests).map((request) => request.reason);
  return REQUEST_REASONS.filter((reason) => !activeReasons.includes(reason));
}

/** @returns {number} The elapsed share of the waiting period, from 0 to 1. */
export function getWaitingProgress({ createdAt, opensAt }, now) {
  const totalMs = dayjs(opensAt).diff(createdAt);
  if (totalMs <= 0) return 1;
  return Math.min(1, Math.max(0, dayjs(now).diff(createdAt) / totalMs));
}

/**
 * The time until `deadline` in its two largest units, with zero counts omitted.
 * @returns {{unit: 'days'|'hours'|'minutes', count: number}[]} Empty once `deadline` has passed.
 */
export function getRemainingTime(deadline, now) {
  const totalMinutes = Math.ceil(dayjs(deadline).diff(now, 'minute', true));
  const days = { unit: 'days', count: Math.floor(totalMinutes / MINUTES_PER_DAY) };
  const hours = {
    unit: 'hours',
    count: Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
  };
  const minutes = { unit: 'minutes', count: totalMinutes % MINUTES_PER_HOUR };
  const parts = days.count > 0 ? [days, hours] : [hours, minutes];
  return parts.filter(({ count }) => count > 0);
}
