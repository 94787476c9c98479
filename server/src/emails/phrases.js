const SECTION_NAMES = {
  profile: 'Profile',
  financial: 'Financial',
  documents: 'Documents',
  assets: 'Assets',
  family: 'Family',
  digital: 'Digital Life',
  if_something_happens: 'If Something Happens',
};

const listFormat = new Intl.ListFormat('en-US');
// A reader's time zone is unknown, so a deadline names its own.
const deadlineFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function formatSections(sections) {
  return listFormat.format(sections.map((section) => SECTION_NAMES[section]));
}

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
