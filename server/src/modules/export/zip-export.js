import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import { FILE_EXTENSIONS } from '../files/content-type.js';
import { ArchivePathAllocator } from './archive-paths.js';
import { createPdfExport } from './pdf-export.js';
import { buildReadme, buildRecordsJson, toTextFile } from './zip-contents.js';

/** Resolves when `source` has been read, so that only one file is open at a time. */
async function addStream(zip, path, source, mtime) {
  zip.addReadStream(source, path, { mtime: new Date(mtime), compress: false });
  const destroySource = () => source.destroy();
  if (zip.outputStream.destroyed) destroySource();
  zip.outputStream.once('close', destroySource);
  await finished(source);
  zip.outputStream.off('close', destroySource);
}

async function writeArchive(zip, snapshot, { fileStore, ...options }) {
  const allocator = new ArchivePathAllocator();
  const pathsByRecordId = new Map();
  const omittedPaths = [];

  async function addStoredFile(record, directory, name) {
    const path = allocator.allocatePath(directory, name, FILE_EXTENSIONS[record.mimeType]);
    const file = { storageKey: record.storageKey, vaultKey: snapshot.vaultKey };
    // An entry cannot be withdrawn once started, and one damaged file must not fail the export.
    if (!(await fileStore.isFileIntact(file))) {
      omittedPaths.push(path);
      return;
    }
    await addStream(zip, path, await fileStore.openFile(file), record.createdAt);
    pathsByRecordId.set(record.id, path);
  }

  function addLetter(letter) {
    const path = allocator.allocatePath('Letters', letter.title, ['txt']);
    const content = toTextFile(`${letter.title}\n\n${letter.body ?? ''}\n`);
    zip.addBuffer(content, path, { mtime: new Date(letter.updatedAt), compress: false });
    pathsByRecordId.set(letter.id, path);
  }

  for (const document of snapshot.documents) {
    await addStoredFile(document, 'Documents', document.fileName);
  }
  for (const message of snapshot.messages) {
    if (message.kind === 'voice') await addStoredFile(message, 'Recordings', message.title);
    else if (!message.isDamaged) addLetter(message);
  }
  await addStream(zip, 'Binder.pdf', createPdfExport(snapshot, options), snapshot.exportedAt);
  zip.addBuffer(buildRecordsJson(snapshot, pathsByRecordId), 'records.json');
  zip.addBuffer(buildReadme(snapshot, omittedPaths, options), 'README.txt');
  zip.end();
}

/** @returns {import('node:stream').Readable} the archive described in docs/export-format.md */
export function createZipExport(snapshot, options) {
  const zip = new ZipFile();
  const abortArchive = (error) => zip.outputStream.destroy(error);
  zip.on('error', abortArchive);
  writeArchive(zip, snapshot, options).catch(abortArchive);
  return zip.outputStream;
}
