const SECONDS_PER_MINUTE = 60;

function splitDuration(durationSec) {
  const wholeSeconds = Math.floor(durationSec);
  return {
    minutes: Math.floor(wholeSeconds / SECONDS_PER_MINUTE),
    seconds: wholeSeconds % SECONDS_PER_MINUTE,
  };
}

/** Formats 134 as `2:14`. */
export function formatDuration(durationSec) {
  const { minutes, seconds } = splitDuration(durationSec);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Formats 134 as `2 minutes 14 seconds`, because screen readers read `2:14` as a time of day. */
export function formatSpokenDuration(t, durationSec) {
  const { minutes, seconds } = splitDuration(durationSec);
  const secondsText = t('messages.duration.seconds', { count: seconds });
  if (minutes === 0) {
    return secondsText;
  }
  const minutesText = t('messages.duration.minutes', { count: minutes });
  return seconds === 0 ? minutesText : `${minutesText} ${secondsText}`;
}
