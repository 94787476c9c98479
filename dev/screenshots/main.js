// Usage: node dev/screenshots/main.js [filter...] [--variant light|dark|large] [--full-height]
//        [--scale 2]
// A filter is an area, which is a file name in scenarios/, or a part of "<area>/<scenario title>".
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../../test/browser/support/index.js';
import { startEnvironment } from '../../test/browser/support/start-environment.js';
import { runScenario } from './run-scenario.js';
import { VARIANTS } from './variants.js';
import { writeContactSheets } from './write-contact-sheets.js';

const OUTPUT_DIRECTORY = 'screenshots';
const AREAS = fs.readdirSync('dev/screenshots/scenarios').map((name) => path.parse(name).name);

const { positionals: filters, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    'full-height': { type: 'boolean', default: false },
    scale: { type: 'string', default: '1' },
  },
});

function matchesFilters(area, title) {
  const matchesFilter = (filter) =>
    AREAS.includes(filter) ? filter === area : `${area}/${title}`.includes(filter);
  return filters.length === 0 || filters.some(matchesFilter);
}

async function loadScenarios(area) {
  const { scenarios } = await import(`./scenarios/${area}.js`);
  return Object.entries(scenarios)
    .map(([title, run]) => ({ title, run }))
    .filter(({ title }) => matchesFilters(area, title));
}

/** Returns one line for each problem, with the variants that show it. */
function formatProblems(screenshots) {
  const variantsByProblem = new Map();
  for (const { name, variant, problems } of screenshots) {
    for (const line of problems.map((problem) => `${name}: ${problem}`)) {
      variantsByProblem.set(line, [...(variantsByProblem.get(line) ?? []), variant]);
    }
  }
  return [...variantsByProblem].map(([line, variants]) => `${line} (${variants.join(', ')})`);
}

/** Returns the number of screenshots taken. */
async function captureArea(browser, area) {
  const scenarios = await loadScenarios(area);
  if (scenarios.length === 0) return 0;
  const directory = path.join(OUTPUT_DIRECTORY, area);
  fs.rmSync(directory, { recursive: true, force: true });
  fs.mkdirSync(directory, { recursive: true });

  const areaScreenshots = [];
  for (const scenario of scenarios) {
    const { screenshots, errors } = await runScenario(browser, scenario, {
      directory,
      variants: options.variant,
      isFullHeight: options['full-height'],
      scale: Number(options.scale),
    });
    areaScreenshots.push(...screenshots);
    console.log(`${area}/${scenario.title}`);
    [...errors, ...formatProblems(screenshots)].forEach((line) => console.log(`  ${line}`));
    if (errors.length > 0) process.exitCode = 1;
  }
  console.log((await writeContactSheets(browser, directory, areaScreenshots)).join('\n'));
  return areaScreenshots.length;
}

const unknownVariant = options.variant.find((variant) => !(variant in VARIANTS));
if (unknownVariant) {
  throw new Error(`--variant is "${unknownVariant}"; expected ${Object.keys(VARIANTS).join(', ')}`);
}

const [stopEnvironment, browser] = await Promise.all([startEnvironment(), launchBrowser()]);
try {
  let screenshotCount = 0;
  for (const area of AREAS) screenshotCount += await captureArea(browser, area);
  console.log(`${screenshotCount} screenshots in ${OUTPUT_DIRECTORY}/`);
} finally {
  await browser.close();
  await stopEnvironment();
}
