import fs from 'node:fs';
import path from 'node:path';
import { VARIANTS } from './variants.js';

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;

// The two bars mark a phone's camera cutout and home indicator, which content must stay clear of.
const STYLE = `
  body { margin: 0; width: max-content; padding: 12px; background: #cfd2d8; display: grid;
    gap: 12px; grid-template-columns: repeat(${COLUMN_COUNT}, auto); align-items: start; }
  figure { margin: 0; width: min-content; font: bold 16px sans-serif; text-align: center; }
  img { display: block; border-radius: 28px; }
  div { position: relative; margin-top: 6px; }
  div::before, div::after { content: ''; position: absolute; left: 35%; width: 30%;
    border-radius: 16px; background: #8888; }
  div::before { top: 11px; height: 30px; }
  div::after { bottom: 8px; height: 5px; }`;

function renderFigure({ name, variant, filePath }) {
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`;
  const { width } = VARIANTS[variant].viewport;
  return `<figure>${name}<div><img width="${width}" src="${source}"></div></figure>`;
}

/** Writes sheet-<variant>-<number>.png files into `directory`, and returns their paths. */
export async function writeContactSheets(browser, directory, screenshots) {
  const page = await browser.newPage();
  const filePaths = [];
  for (const variant of Object.keys(VARIANTS)) {
    const figures = screenshots.filter((item) => item.variant === variant).map(renderFigure);
    for (let number = 1; figures.length > 0; number += 1) {
      const filePath = path.join(directory, `sheet-${variant}-${number}.png`);
      const body = figures.splice(0, SCREENSHOTS_PER_SHEET).join('');
      await page.setContent(`<style>${STYLE}</style>${body}`);
      await page.locator('body').screenshot({ path: filePath });
      filePaths.push(filePath);
    }
  }
  await page.close();
  return filePaths;
}
