import dayjs from 'dayjs';

const BYTES_PER_KILOBYTE = 1024;
const SIZE_UNITS = ['KB', 'MB', 'GB'];

function createDateFormatter(options) {
  // An undefined locale selects the phone's regional format. dayjs reads YYYY-MM-DD as local
  // midnight, whereas `new Date` reads it as UTC and shows the previous day west of Greenwich.
  return (value) => dayjs(value).toDate().toLocaleString(undefined, options);
}

/** "Jan 8, 2027". Like the other date formatters, takes a timestamp or a YYYY-MM-DD string. */
export const formatDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** "January 8, 2027" */
export const formatLongDate = createDateFormatter({
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

/** "9:14 PM" */
export const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

/** "Wednesday, January 13" */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});

const formatMonthAndDay = createDateFormatter({ month: 'short', day: 'numeric' });

/** "Jan 8" in the current year, otherwise "Jan 8, 2026". */
export function formatShortDate(value) {
  return dayjs(value).isSame(dayjs(), 'year') ? formatMonthAndDay(value) : formatDate(value);
}

/** "today at 9:14 PM", "yesterday at …", "tomorrow at …" or "Jan 8 at 9:14 PM". */
export function formatDateTime(t, value) {
  const dayOffset = dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day');
  const key = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }[dayOffset] ?? 'other';
  return t(`common.dateTime.${key}`, { date: formatShortDate(value), time: formatTime(value) });
}

export function formatNumber(value) {
  return value.toLocaleString(undefined, { maximumFractionDigits: 1 });
}

/** "340 KB" or "2.1 MB", in binary units, so that the file limit reads "25 MB". */
export function formatFileSize(sizeBytes) {
  let size = sizeBytes / BYTES_PER_KILOBYTE;
  let unitIndex = 0;
  while (size >= BYTES_PER_KILOBYTE && unitIndex < SIZE_UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${formatNumber(unitIndex === 0 ? Math.ceil(size) : size)} ${SIZE_UNITS[unitIndex]}`;
}

/** "2:14" */
export function formatDuration(durationSec) {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "Anna, David and Sam". Hermes has no Intl.ListFormat. */
export function formatList(t, items) {
  if (items.length < 2) return items.join('');
  return t('common.list', { leading: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** "Will · 2.1 MB", without the empty parts. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Keeps `text` on one line, with no-break spaces and a word joiner after each hyphen. */
export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00a0').replace(/-/g, '-\u2060');
}
