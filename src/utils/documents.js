export const DOCUMENT_CATEGORIES = [
  'will',
  'power_of_attorney',
  'health_care_directive',
  'trust',
  'other',
];

const CATEGORY_ICONS = {
  will: 'ribbon-outline',
  power_of_attorney: 'create-outline',
  health_care_directive: 'medkit-outline',
  trust: 'library-outline',
};

const ALWAYS_OFFLINE_CATEGORIES = ['will', 'power_of_attorney', 'health_care_directive'];

// In order: a "living will" and a "medical power of attorney" are health care directives.
const CATEGORY_PATTERNS = [
  [
    'health_care_directive',
    /\b(directive|living will|health ?care|medical (power|poa)|dnr|polst)\b/,
  ],
  ['power_of_attorney', /\b(power of attorney|poa)\b/],
  ['trust', /\btrust\b/],
  ['will', /\b(will|testament)\b/],
];

export function getDocumentIcon({ category, mimeType }) {
  const isImage = mimeType?.startsWith('image/');
  return CATEGORY_ICONS[category] ?? (isImage ? 'image-outline' : 'document-text-outline');
}

export function isAlwaysOffline(document) {
  return ALWAYS_OFFLINE_CATEGORIES.includes(document.category);
}

/** Returns the category that the words of `fileName` name, or null. */
export function inferCategory(fileName) {
  const words = fileName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** Orders by category, legal papers first, and then newest first. */
export function sortDocuments(documents) {
  const getRank = ({ category }) =>
    DOCUMENT_CATEGORIES.indexOf(DOCUMENT_CATEGORIES.includes(category) ? category : 'other');
  return [...documents].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Returns the legal categories that none of `documents` has. */
export function getMissingCategories(documents) {
  return DOCUMENT_CATEGORIES.filter(
    (category) => category !== 'other' && !documents.some((item) => item.category === category),
  );
}

export function getOriginalFile({ storageKey, mimeType }) {
  return { path: `/files/${storageKey}`, mimeType };
}

/** The server converts the formats that a phone cannot decode; the original stays as it is. */
export function getViewableFile(document) {
  const originalFile = getOriginalFile(document);
  if (!document.previewMimeType) return originalFile;
  return { path: `${originalFile.path}?variant=preview`, mimeType: document.previewMimeType };
}

/** A row whose ciphertext is damaged has no name. */
export function getDocumentName(t, document) {
  return document.fileName || t('records.damaged.title');
}

export function getCategoryLabel(t, category) {
  return t([`documents.categories.${category}`, 'documents.categories.other']);
}

/** `screen` is `viewer`, `form`, `scan` or a document's id; empty `params` are left out. */
export function getDocumentsRoute(vaultId, screen, params = {}) {
  const definedParams = Object.fromEntries(Object.entries(params).filter(([, value]) => value));
  return { pathname: `/vault/${vaultId}/documents/${screen}`, params: definedParams };
}

/** The name for a scan or a photo, which has none of its own. */
export function getDefaultName(t, category) {
  return category && category !== 'other' ? getCategoryLabel(t, category) : '';
}
