/** Ignores what the server changes when it saves: it trims text and stores a blank as null. */
export function isSameValue(first, second) {
  return String(first ?? '').trim() === String(second ?? '').trim();
}

/**
 * Compares what the user typed with the newer saved record, given the values that the user started
 * from. Returns each field in which they differ, with the `source` to keep by default: `typed` if
 * the user changed that field, otherwise `saved`.
 */
export function getConflicts({ fields, baseValues, typedValues, savedValues }) {
  return fields
    .filter((field) => !isSameValue(typedValues[field], savedValues[field]))
    .map((field) => ({
      field,
      typed: typedValues[field],
      saved: savedValues[field],
      source: isSameValue(typedValues[field], baseValues[field]) ? 'saved' : 'typed',
    }));
}

/** Returns the chosen value of each conflicting field. */
export function resolveConflicts(conflicts) {
  return Object.fromEntries(
    conflicts.map((conflict) => [conflict.field, conflict[conflict.source]]),
  );
}
