export const SECTIONS = [
  'profile',
  'financial',
  'documents',
  'assets',
  'family',
  'digital',
  'if_something_happens',
];

/** `icon` is an Ionicons name and `color` a theme color name. */
export const SECTION_APPEARANCE = {
  profile: { icon: 'person-outline', color: 'accent' },
  financial: { icon: 'wallet-outline', color: 'success' },
  documents: { icon: 'document-text-outline', color: 'info' },
  assets: { icon: 'home-outline', color: 'warning' },
  family: { icon: 'heart-outline', color: 'danger' },
  digital: { icon: 'key-outline', color: 'violet' },
  if_something_happens: { icon: 'leaf-outline', color: 'teal' },
};

export function getSectionRoute(vaultId, section) {
  if (section === 'profile' || section === 'documents') return `/vault/${vaultId}/${section}`;
  return `/vault/${vaultId}/sections/${section}`;
}

export function sortSections(sections) {
  return SECTIONS.filter((section) => sections.includes(section));
}
