import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { exportApp } from '../../../dev/export-app.js';

const OUTPUT_DIRECTORY = 'dev/app/dist';
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');
const SOURCE_DIRECTORIES = ['app', 'src', 'dev/app'];
const SOURCE_FILES = ['app.json', 'package-lock.json'];
const GENERATED_PATH_PATTERN = /[\\/](dist|\.expo|node_modules)[\\/]/;

function computeSourceHash() {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    fs.readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  ).filter((filePath) => filePath.endsWith('.js') && !GENERATED_PATH_PATTERN.test(filePath));

  const hash = createHash('sha256');
  for (const filePath of [...SOURCE_FILES, ...filePaths.sort()]) {
    hash.update(filePath).update(fs.readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the browser preview unless the last export is current. Returns its directory. */
export async function exportPreview() {
  const sourceHash = computeSourceHash();
  if (!fs.existsSync(HASH_PATH) || fs.readFileSync(HASH_PATH, 'utf8') !== sourceHash) {
    await exportApp({
      projectDirectory: 'dev/app',
      outputDirectory: OUTPUT_DIRECTORY,
      options: ['--platform', 'web', '--no-minify', '--max-workers', '2'],
    });
    fs.writeFileSync(HASH_PATH, sourceHash);
  }
  return OUTPUT_DIRECTORY;
}
