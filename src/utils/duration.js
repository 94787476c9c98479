/** Formats 134 as `2 minutes 14 seconds`, because screen readers read `2:14` as a time of day. */
export function formatSpokenDuration(t, durationSec) {
  const minuteCount = Math.floor(durationSec / 60);
  const secondCount = Math.floor(durationSec % 60);
  const secondsText = t('messages.duration.seconds', { count: secondCount });
  if (minuteCount === 0) return secondsText;

  const minutesText = t('messages.duration.minutes', { count: minuteCount });
  return secondCount === 0 ? minutesText : `${minutesText} ${secondsText}`;
}
