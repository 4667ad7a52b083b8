import { fromYard } from '../emulator/plots.js';
import { checklistOf } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import { button, confirmAndStart, onMap, reading, signIn, text } from './support/steps.js';

const [longitude, latitude] = fromYard([30, 40]);

test.use({ geolocation: { longitude, latitude, accuracy: 5 } });

test('With location granted, the distance passes by itself and the position stays on the device', async ({
  page,
  context,
  farm,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await context.grantPermissions(['geolocation']);
  await signIn(page, farm.manager, checklistOf(await farm.readyMission(await farm.addMachine())));
  await expect(button(page, 'Start')).toBeVisible();

  // Chromium stamps a fix as it is set, and the checklist takes only a fresh one.
  await context.setGeolocation({ longitude, latitude, accuracy: 4 });

  await expect(reading(page, 'Your distance: Passed. You are 50 m away')).toBeVisible();
  await button(page, 'Start').click();
  await expect(onMap(page, 'operator')).toBeVisible();
  expect(sent.join()).not.toContain(String(latitude).slice(0, 7));
});

test('With location denied, Start needs a confirmation by hand and the map has no dot', async ({
  page,
  context,
  farm,
}) => {
  await context.grantPermissions([]);
  await signIn(page, farm.manager, checklistOf(await farm.readyMission(await farm.addMachine())));

  await expect(text(page, 'Confirm the area is clear')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await confirmAndStart(page);

  await expect(onMap(page, 'machine')).toBeVisible();
  await expect(onMap(page, 'operator')).toBeHidden();
});
