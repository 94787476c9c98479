// A reader's time zone is unknown, so a deadline names its own.
const deadlineFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function formatDeadline(date) {
  return `${deadlineFormat.format(date)} UTC`;
}

export function formatName({ displayLabel, email }) {
  return displayLabel || email;
}

/** Anyone can choose any display label, so a mail that asks for trust shows the address too. */
export function formatNameWithEmail({ displayLabel, email }) {
  return displayLabel ? `${displayLabel} (${email})` : email;
}

export function createOpenAppAction(appUrl) {
  return { label: 'Open the app', url: appUrl };
}

export function getAppUrl({ publicUrl }) {
  return `${publicUrl}/open/app`;
}
