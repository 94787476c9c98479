const EXTENSION_PATTERN = /\.[a-z][a-z0-9]{1,4}$/i;
// Characters that iOS, Android, Windows or a memory card rejects in a file name.
const RESERVED_CHARACTER_PATTERN = /[\u0000-\u001f<>:"/\\|?*]/g;
// At 4 bytes a code point this stays below the 255-byte limit of common file systems.
const MAX_BASE_NAME_LENGTH = 60;
const LONG_EXTENSIONS = { jpg: 'jpeg', tif: 'tiff' };

function splitFileName(fileName) {
  const suffix = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  return { baseName: fileName.slice(0, fileName.length - suffix.length), suffix };
}

/** Returns a name that any file system accepts and that ends in `extension`. */
export function getSafeFileName(fileName, extension) {
  const { baseName, suffix } = splitFileName(fileName);
  const hasExtension = [extension, LONG_EXTENSIONS[extension]].includes(
    suffix.slice(1).toLowerCase(),
  );
  const cleanName = (hasExtension ? baseName : fileName)
    .replace(RESERVED_CHARACTER_PATTERN, '-')
    .replace(/^[.\s]+/, '');
  const shortName = [...cleanName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${shortName || 'file'}.${extension}`;
}

/** Appends " (2)", " (3)", … while the name equals one of `existingNames`, ignoring case. */
export function getUniqueFileName(fileName, existingNames) {
  const usedNames = new Set(existingNames.map((name) => name.normalize().toLowerCase()));
  const { baseName, suffix } = splitFileName(fileName);
  let candidate = fileName;
  for (let index = 2; usedNames.has(candidate.normalize().toLowerCase()); index += 1) {
    candidate = `${baseName} (${index})${suffix}`;
  }
  return candidate;
}
