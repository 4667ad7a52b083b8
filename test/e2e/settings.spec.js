import { missionAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import { button, confirmAndStart, reading, signIn, text } from './support/steps.js';

const METRIC = /\d (ha|km\/h|m|cm)\b/;

test('Imperial units outlast a reload and reach every figure, while the machine gets metric', async ({
  page,
  farm,
}) => {
  const machine = await farm.addMachine();
  const mission = await farm.draftMission(machine);
  await signIn(page, farm.manager);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Imperial' }).check();

  await page.goto(missionAt(mission, 'configure'));
  await expect(page.getByRole('textbox', { name: 'Working width' })).toHaveValue('19.69');
  const speed = page.getByRole('textbox', { name: 'Working speed' });
  await speed.fill('8');
  await button(page, 'Save').click();
  await expect(text(page, /^Speed must .* 7.45 mph/)).toBeVisible();
  await expect(text(page, METRIC)).toHaveCount(0);

  await speed.fill('5');
  await button(page, 'Start').click();
  await expect(reading(page, 'Speed: 5 mph')).toBeVisible();
  await expect(text(page, METRIC)).toHaveCount(0);

  await confirmAndStart(page);
  await expect(text(page, /^[\d.]+ of [\d.]+ ac$/)).toBeVisible();
  await expect(text(page, METRIC)).toHaveCount(0);
  expect(machine.plan.config).toMatchObject({ speedKmh: expect.closeTo(8.047, 3), widthM: 6 });
});

test('With notifications denied, Settings gives a hint and an alert still shows', async ({
  page,
  farm,
  pushes,
}) => {
  const machine = await farm.addMachine();
  await page.route('**/permission', (route) => route.fulfill({ json: 'denied' }));
  await signIn(page, farm.manager);
  await expect(text(page, machine.name)).toBeVisible();
  await button(page, 'Settings').click();
  await expect(text(page, 'Notifications are turned off')).toBeVisible();

  machine.fault('bumper');

  await expect(page.getByRole('alert', { name: 'New alert' })).toContainText('bumper is pressed');
  await button(page, 'Back').click();
  await button(page, 'Alerts, 1 unread').click();
  await expect(button(page, /^Unread/)).toContainText('bumper is pressed');
  await button(page, 'Mark as read').click();
  await expect(text(page, 'All read')).toBeVisible();
  expect(pushes).toEqual([]);
});
