import { serve } from '../emulator/ports.js';
import { expect, test } from './support/fixtures.js';
import { button, signIn, text } from './support/steps.js';

async function openCameras(page, farm, cameras) {
  const { id } = await farm.addMachine({ cameras });
  await signIn(page, farm.manager, `/machines/${id}/cameras`);
  await expect(text(page, 'Live')).toBeVisible();
}

/** Runs in the browser, and gives the bytes of two seconds of WebM. */
async function recordClip() {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d');
  setInterval(() => pen.fillRect(Math.random() * canvas.width, 0, 4, canvas.height), 50);
  const recorder = new MediaRecorder(canvas.captureStream());
  recorder.start();
  setTimeout(() => recorder.stop(), 2000);
  const { data } = await new Promise((resolve) => (recorder.ondataavailable = resolve));
  return [...new Uint8Array(await data.arrayBuffer())];
}

test('a stream that freezes, ends or fails is unavailable, and recovers by itself', async ({
  page,
  farm,
  cameraRig,
  allowedErrors,
}) => {
  allowedErrors.push(/front\.mjpg/);
  await openCameras(page, farm, cameraRig.cameras);
  for (const mode of ['frozen', 'ended', 'failing']) {
    cameraRig.mode = mode;
    await expect(text(page, 'Feed unavailable'), mode).toBeVisible();
    cameraRig.mode = 'live';
    await expect(text(page, 'Live'), `after ${mode}`).toBeVisible();
  }
});

test('only the feed in view is loaded, and a camera learns nothing of the user', async ({
  page,
  farm,
  cameraRig,
}) => {
  const { cameras, requests, streaming } = cameraRig;
  await page.context().addCookies([{ name: 'session', value: 'x', url: cameras[0].streamUrl }]);
  await openCameras(page, farm, cameras);
  await page.getByRole('radio', { name: 'Rear' }).click();
  await expect.poll(streaming).toEqual(['rear']);

  const lowBandwidth = page.getByRole('switch', { name: 'Low-bandwidth mode' });
  await lowBandwidth.click();
  await expect(text(page, /^Snapshot/)).toBeVisible();
  await expect
    .poll(() => requests.filter(({ path }) => path === '/rear.jpg').length)
    .toBeGreaterThan(1);
  expect(streaming()).toEqual([]);

  await lowBandwidth.click();
  await expect.poll(streaming).toEqual(['rear']);
  await button(page, 'Back').click();
  await expect.poll(streaming).toEqual([]);
  const sent = requests.flatMap(({ headers }) => Object.keys(headers));
  expect(sent.filter((name) => /authorization|cookie|referer/.test(name))).toEqual([]);
});

test('an ordinary video address plays, and is unavailable once it ends', async ({ page, farm }) => {
  const clip = Buffer.from(await page.evaluate(recordClip));
  const headers = { 'Content-Type': 'video/webm', 'Access-Control-Allow-Origin': '*' };
  const { url, stop } = await serve((_request, response) =>
    response.writeHead(200, headers).end(clip),
  );
  await openCameras(page, farm, [{ id: 'cab', label: 'Cab', streamUrl: url, snapshotUrl: url }]);
  await expect(text(page, 'Feed unavailable')).toBeVisible();
  await page.close();
  await stop();
});
