// Exports the Android and iOS bundles, and fails if one of them contains development or test code.
import fs from 'node:fs';
import path from 'node:path';
import { exportApp } from './export-app.js';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
// Source maps list paths from the project root, with a leading slash.
const REQUIRED_SOURCE = '/src/adapters/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\//;

function readSources(mapName) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, mapName), 'utf8')).sources;
}

await exportApp({
  outputDirectory: OUTPUT_DIRECTORY,
  options: ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
});
const mapNames = fs
  .readdirSync(OUTPUT_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.map'));

for (const platform of PLATFORMS) {
  const sources = mapNames.filter((name) => name.includes(platform)).flatMap(readSources);
  // Without this, a change in the path format would let the next check pass on any bundle.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
}

const forbiddenSources = mapNames
  .flatMap(readSources)
  .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
if (forbiddenSources.length > 0) {
  throw new Error(`The production bundles contain:\n${[...new Set(forbiddenSources)].join('\n')}`);
}
console.log(`${mapNames.length} source maps list nothing from dev/, test/ or server/.`);
