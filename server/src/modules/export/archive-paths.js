// Leaves room for a directory, a counter and macOS's decomposed form within 255 bytes.
const MAX_STEM_BYTES = 100;
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*\p{Cc}\p{Cs}\p{Cn}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

function truncateToBytes(text, maxByteCount) {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxByteCount));
  return text.slice(0, read);
}

function toSafeStem(name) {
  const cleaned = name.normalize('NFC').replace(FORBIDDEN_CHARACTERS, '_');
  const stem = truncateToBytes(cleaned, MAX_STEM_BYTES).replace(/^[.\s]+|[.\s]+$/g, '');
  if (stem === '') return 'Untitled';
  return WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}` : stem;
}

function splitExtension(name, extensions) {
  const extension = extensions.find((candidate) => name.toLowerCase().endsWith(`.${candidate}`));
  return extension
    ? { stem: name.slice(0, -extension.length - 1), extension }
    : { stem: name, extension: extensions[0] };
}

// Both systems ignore case, and macOS also ignores the normalization form.
function toComparisonKey(path) {
  return path.toLowerCase().toUpperCase().normalize('NFD');
}

/** Allocates ZIP entry paths that are valid, and distinct, on Windows and macOS. */
export class ArchivePathAllocator {
  #useCountByKey = new Map();

  /** The path ends in one of `extensions`, the first unless `name` already has another. */
  allocatePath(directory, name, extensions) {
    const { stem, extension } = splitExtension(name, extensions);
    return this.#allocateUniquePath(`${directory}/${toSafeStem(stem)}`, extension);
  }

  #allocateUniquePath(basePath, extension) {
    const path = `${basePath}.${extension}`;
    const key = toComparisonKey(path);
    const useCount = (this.#useCountByKey.get(key) ?? 0) + 1;
    this.#useCountByKey.set(key, useCount);
    return useCount === 1 ? path : this.#allocateUniquePath(`${basePath} (${useCount})`, extension);
  }
}
