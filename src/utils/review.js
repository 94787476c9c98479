import { getFilledProfileFields } from './profile';

const REVIEW_INTERVAL_MS = 365 * 24 * 60 * 60 * 1000;

/** Whether nobody has saved or confirmed `record` for a year. */
export function isReviewDue(record) {
  return !record.isDamaged && Date.now() - Date.parse(record.updatedAt) >= REVIEW_INTERVAL_MS;
}

/** Returns `{ id, recordType, record }` for each record that is due, the oldest first. */
export function getReviewItems({ profile, entries, contacts }) {
  const profiles = getFilledProfileFields(profile).length > 0 ? [profile] : [];
  return [
    ...profiles.map((record) => ({ id: 'profile', recordType: 'profile', record })),
    ...entries.map((record) => ({ id: record.id, recordType: 'entry', record })),
    ...contacts.map((record) => ({ id: record.id, recordType: 'contact', record })),
  ]
    .filter(({ record }) => isReviewDue(record))
    .sort(
      (first, second) => Date.parse(first.record.updatedAt) - Date.parse(second.record.updatedAt),
    );
}
