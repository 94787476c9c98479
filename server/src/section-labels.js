import { SECTIONS } from './constants.js';

/** The sections' names in mails and exports, as the app shows them. */
export const SECTION_LABELS = {
  profile: 'Profile',
  financial: 'Financial',
  documents: 'Documents',
  assets: 'Assets',
  family: 'Family',
  digital: 'Digital Life',
  if_something_happens: 'If Something Happens',
};

const listFormat = new Intl.ListFormat('en-US');

export function formatSectionList(sections) {
  const orderedSections = SECTIONS.filter((section) => sections.includes(section));
  return listFormat.format(orderedSections.map((section) => SECTION_LABELS[section]));
}
