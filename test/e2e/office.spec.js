import { fromYard } from '../emulator/plots.js';
import { machineAt, missionAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import { button, card, onMap, signIn, text } from './support/steps.js';

test.use({ viewport: { width: 1440, height: 900 } });

test('At a desk, Fleet shows list, map and alerts at once, and search narrows them', async ({
  page,
  farm,
}) => {
  const drill = await farm.addMachine({ name: 'Drill' });
  const mower = await farm.addMachine({ name: 'Mower', position: fromYard([300, 200]) });
  drill.fault('bumper');
  await signIn(page, farm.manager);

  await expect(page.getByTestId('machine-card')).toHaveCount(2);
  await expect(onMap(page, 'machine')).toHaveCount(2);
  await expect(button(page, /^Unread, Critical, Drill/)).toBeInViewport();

  await page.getByLabel('Search machines').fill('mow');
  await expect(page.getByTestId('machine-card').filter({ visible: true })).toHaveText([/Mower/]);
  await onMap(page, 'machine').click();
  await expect(page).toHaveURL(machineAt(mower));
});

test("Addresses survive a reload and the browser's Back", async ({ page, farm }) => {
  const machine = await farm.addMachine();
  const mission = await farm.readyMission(machine);
  const visits = [
    ['/', page.getByTestId('machine-card')],
    [machineAt(machine), button(page, 'Missions')],
    [machineAt(machine, 'missions'), card(page, mission.name)],
  ];
  await signIn(page, farm.manager);
  for (const [address, wayOn] of visits) {
    await expect(page).toHaveURL(address);
    await wayOn.click();
  }
  await expect(page).toHaveURL(missionAt(mission, 'configure'));

  await page.reload();
  await expect(button(page, 'Saved')).toBeVisible();

  for (const [address, wayOn] of visits.toReversed()) {
    await page.goBack();
    await expect(wayOn).toBeVisible();
    await expect(page).toHaveURL(address);
  }
});

test('A screen opened by its address leads back through its machine to Fleet', async ({
  page,
  farm,
}) => {
  const machine = await farm.addMachine();
  await signIn(page, farm.manager, machineAt(machine, 'systems/gnss'));
  await expect(text(page, 'Satellites')).toBeVisible();

  for (const address of [machineAt(machine), '/']) {
    await button(page, 'Back').click();
    await expect(page).toHaveURL(address);
  }
});
