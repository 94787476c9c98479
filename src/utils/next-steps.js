import { countSectionItems } from './completion';
import { getFilledProfileFields, MEDICAL_FIELDS } from './profile';
import { getContactFormRoute, getEntryFormRoute, getProfileFormRoute } from './record-routes';
import { getSectionRoute, SECTION_APPEARANCE } from './sections';
import { isShareActive } from './shares';

const MAX_STEP_COUNT = 3;

/**
 * Returns the most useful things that the vault still lacks, as `{ name, route, icon, color }`.
 * Those that not every household has come last, so that they never hide the others.
 */
export function getNextSteps(vaultId, content, shares) {
  const { profile, entries, contacts, documents } = content;
  const itemCounts = countSectionItems(content);
  const hasContactIn = (section) => contacts.some((contact) => contact.section === section);
  const hasDocument = (category) => documents.some((document) => document.category === category);
  const documentsRoute = getSectionRoute(vaultId, 'documents');

  const steps = [
    {
      name: 'profile',
      section: 'profile',
      isDone: profile?.legalName,
      route: getProfileFormRoute(vaultId),
    },
    {
      name: 'emergencyContact',
      section: 'profile',
      icon: 'call-outline',
      isDone: hasContactIn('profile'),
      route: getContactFormRoute(vaultId, 'profile'),
    },
    {
      name: 'bank',
      section: 'financial',
      isDone: itemCounts.financial,
      route: getEntryFormRoute(vaultId, 'financial'),
    },
    { name: 'document', section: 'documents', isDone: documents.length, route: documentsRoute },
    {
      name: 'callList',
      section: 'if_something_happens',
      isDone: hasContactIn('if_something_happens'),
      route: getContactFormRoute(vaultId, 'if_something_happens'),
    },
    {
      name: 'invitation',
      section: 'profile',
      icon: 'person-add-outline',
      isDone: shares.some(isShareActive),
      route: '/share/form',
    },
    {
      name: 'home',
      section: 'assets',
      isDone: itemCounts.assets,
      route: getEntryFormRoute(vaultId, 'assets'),
    },
    {
      name: 'family',
      section: 'family',
      isDone: itemCounts.family,
      route: getContactFormRoute(vaultId, 'family'),
    },
    {
      name: 'email',
      section: 'digital',
      isDone: itemCounts.digital,
      route: getEntryFormRoute(vaultId, 'digital'),
    },
    {
      name: 'medical',
      section: 'profile',
      icon: 'medkit-outline',
      isDone: getFilledProfileFields(profile, MEDICAL_FIELDS).length,
      route: getProfileFormRoute(vaultId, 'allergies'),
    },
    {
      name: 'funeralWishes',
      section: 'if_something_happens',
      icon: 'flower-outline',
      isDone: entries.some(({ type }) => type === 'funeral_wishes'),
      route: getEntryFormRoute(vaultId, 'if_something_happens', 'funeral_wishes'),
    },
    {
      name: 'will',
      section: 'documents',
      isDone: documents.length === 0 || hasDocument('will'),
      route: `${documentsRoute}?category=will`,
    },
    {
      name: 'healthCareDirective',
      section: 'documents',
      icon: 'medkit-outline',
      isDone: documents.length === 0 || hasDocument('health_care_directive'),
      route: `${documentsRoute}?category=health_care_directive`,
    },
  ];

  return steps
    .filter(({ isDone }) => !isDone)
    .slice(0, MAX_STEP_COUNT)
    .map(({ section, isDone, ...step }) => ({ ...SECTION_APPEARANCE[section], ...step }));
}
