import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createGrantee, createUser, devApi } from '../support/api.js';
import {
  fillField,
  getControl,
  launchBrowser,
  openApp,
  press,
  waitForText,
} from './support/index.js';

const browser = await launchBrowser();
after(() => browser.close());

/** Runs in the page. Decodes a stored recording and measures it. */
async function measureRecording({ url, token }) {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  const audioBuffer = await new AudioContext().decodeAudioData(await response.arrayBuffer());
  const peak = audioBuffer.getChannelData(0).reduce((maximum, sample) => Math.max(maximum, sample));
  return { durationSec: audioBuffer.duration, peak };
}

/** Records about 3 s with one pause, saves it for Anna and releases it. */
async function recordAndRelease(owner) {
  const page = await openApp(browser, { user: owner, path: '/messages' });
  await press(page, 'New voice message');
  await press(page, 'Record');
  await waitForText(page, /^0:0[1-9]$/);
  await press(page, 'Pause');
  await fillField(page, 'Title', 'Lullaby');
  await press(page, 'Anna', 'checkbox');
  await press(page, 'Resume');
  await waitForText(page, /^0:(0[3-9]|[1-5]\d)$/);
  await press(page, 'Finished');
  await press(page, 'Save as private');
  await press(page, 'Release Lullaby', 'switch');
  await press(page, 'Release');
  await waitForText(page, 'Released to Anna');
  const [message] = await owner.api.get(`/vaults/${owner.vaultId}/messages`);
  return { page, message };
}

test('the stored recording holds the sound of the microphone from before and after a pause', async () => {
  const owner = await createUser();
  await createGrantee(owner);
  const { page, message } = await recordAndRelease(owner);

  const { durationSec, peak } = await page.evaluate(measureRecording, {
    url: `${process.env.TEST_API_URL}/files/${message.storageKey}`,
    token: owner.token,
  });

  assert.ok(peak > 0.01, `peak amplitude ${peak} is silence`);
  assert.ok(durationSec >= 2, `decoded duration ${durationSec} s is too short`);
});

test('the recipient plays a recording to its end', async () => {
  const owner = await createUser();
  const grantee = await createGrantee(owner);
  const { message } = await recordAndRelease(owner);
  const page = await openApp(browser, { user: grantee, path: `/vault/${owner.vaultId}` });

  await press(page, 'Play Lullaby');
  const durationText = `${message.durationSec} seconds`;
  await page.getByRole('timer', { name: `${durationText} of ${durationText}` }).waitFor();
  await getControl(page, /^Play$/).waitFor();

  assert.equal(await page.getByRole('alert').count(), 0);
});

test('dragging the slider seeks', async () => {
  const { anna } = await devApi.post('/dev/sample-family', {});
  const page = await openApp(browser, { user: anna, path: '/messages' });
  await press(page, /^Grandma’s lullaby/);
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();

  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.525, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await page.getByRole('timer', { name: '10 seconds of 20 seconds' }).waitFor();
  await press(page, 'Play');
  await waitForText(page, /^0:1[1-9]$/);
  assert.match(await page.getByRole('timer').innerText(), /^0:(1\d|20)/);
});
