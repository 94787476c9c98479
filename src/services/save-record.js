import { isSameValue } from '../utils/conflicts';

/**
 * Creates a record that has no `version`, and updates one that has.
 * A create that is repeated after a lost response returns the first attempt's content, so text
 * typed since then is saved with an update.
 */
export async function saveRecord(record, { create, update }) {
  if (record.version !== undefined) return update(record);

  const storedRecord = await create(record);
  const hasSameContent = Object.keys(record).every((field) =>
    isSameValue(record[field], storedRecord[field]),
  );
  return hasSameContent ? storedRecord : update({ ...record, version: storedRecord.version });
}
