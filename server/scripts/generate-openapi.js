import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { buildApp } from '../src/app.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

// Routes only declare their schemas here, so no dependency is called.
const app = buildApp({
  settings: { logLevel: 'silent' },
  database: {},
  keyring: {},
  mailer: {},
  storage: {},
});
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

if (!options.check) {
  await writeFile(OUTPUT_URL, document);
} else if (document !== (await readFile(OUTPUT_URL, 'utf8'))) {
  console.error('openapi.json does not match the route schemas. Run: npm run openapi');
  process.exitCode = 1;
}
