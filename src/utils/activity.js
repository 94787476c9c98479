import dayjs from 'dayjs';
import { formatLongDate, formatWeekdayDate } from './format';

/** The owner's own downloads are mostly the app's automatic offline copies, and say nothing. */
export function isActivityShown({ action, isOwner }) {
  return !(action === 'downloaded' && isOwner);
}

export function formatActor(t, { isOwner, actorLabel }) {
  return isOwner ? t('activity.actor.owner') : actorLabel || t('activity.actor.unknown');
}

/** The server keeps no title for a deleted record, so such a record is named by its type. */
export function formatRecordName(t, { action, recordType, recordTitle }) {
  if (recordType === 'profile') return t('activity.record.profile');
  if (recordTitle) return t('activity.record.named', { title: recordTitle });

  const record = t([`activity.record.unnamed.${recordType}`, 'activity.record.unnamed.entry']);
  const wasDeletedLater = recordTitle === null && action !== 'deleted';
  return wasDeletedLater ? t('activity.record.removed', { record }) : record;
}

/** "Anna changed “Checking”" */
export function formatActivity(t, item) {
  return t([`activity.sentence.${item.action}`, 'activity.sentence.unknown'], {
    actor: formatActor(t, item),
    record: formatRecordName(t, item),
  });
}

export function formatActivityDay(t, timestamp) {
  const date = dayjs(timestamp);
  const today = dayjs();
  if (date.isSame(today, 'day')) return t('activity.today');
  if (date.isSame(today.subtract(1, 'day'), 'day')) return t('activity.yesterday');
  return date.isSame(today, 'year') ? formatWeekdayDate(timestamp) : formatLongDate(timestamp);
}

/** Marks the first item of each local day with `isFirstOfDay`. */
export function markDayBoundaries(items) {
  return items.map((item, index) => ({
    ...item,
    isFirstOfDay: index === 0 || !dayjs(item.createdAt).isSame(items[index - 1].createdAt, 'day'),
  }));
}
