import { press } from './controls.js';

/** Presses the control `name` and answers the file input that it opens. */
export async function chooseFile(page, name, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await fileChooser.setFiles({ mimeType: 'application/octet-stream', ...file });
}

/** Runs in the page. Returns the share of a canvas's or an image's pixels that are not white. */
function measureInkRatio(element) {
  const { width, height } = element;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(element, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  let inkPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 3] > 0 && data[offset + 1] < 200) inkPixelCount += 1;
  }
  return inkPixelCount / (width * height);
}

/** Scrolls to a page of the open PDF, and resolves with the share of its pixels that has ink. */
export async function getPageInkRatio(page, pageNumber) {
  const section = page
    .getByRole('document')
    .last()
    .locator('section')
    .nth(pageNumber - 1);
  await section.evaluate((element) => element.scrollIntoView());
  return section.locator('canvas').evaluate(measureInkRatio);
}

export function getImageInkRatio(page, name) {
  return page.getByAltText(name).evaluate(measureInkRatio);
}
