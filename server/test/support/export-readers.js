import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { extractText } from 'unpdf';
import yauzl from 'yauzl';

/** @returns {Promise<string[]>} The text of each page, with whitespace collapsed. */
export async function readPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** @returns {Promise<Map<string, Buffer>>} The content of each entry, by path. */
export async function readZipEntries(content) {
  const zip = await promisify(yauzl.fromBuffer)(content);
  const entries = [];
  await new Promise((resolve, reject) => {
    zip.on('entry', (entry) => entries.push(entry));
    zip.on('end', resolve).on('error', reject);
  });
  const contentByPath = new Map();
  for (const entry of entries) {
    const source = await promisify(zip.openReadStream).call(zip, entry);
    contentByPath.set(entry.fileName, await buffer(source));
  }
  return contentByPath;
}
