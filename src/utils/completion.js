import { getFilledProfileFields } from './profile';
import { SECTIONS } from './sections';

/** Returns the number of items in each section. A filled profile field counts as one. */
export function countSectionItems({ profile, entries, contacts, documents }) {
  const itemCounts = Object.fromEntries(SECTIONS.map((section) => [section, 0]));
  itemCounts.profile = getFilledProfileFields(profile).length;
  itemCounts.documents = documents.length;
  for (const { section } of [...entries, ...contacts]) {
    itemCounts[section] += 1;
  }
  return itemCounts;
}

export function getCompletion(itemCounts) {
  const startedCount = SECTIONS.filter((section) => itemCounts[section] > 0).length;
  return { startedCount, percent: Math.round((100 * startedCount) / SECTIONS.length) };
}
