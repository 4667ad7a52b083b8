import { plotTask } from '../emulator/plots.js';
import { machineAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import { card, dialogButton, signIn, swipeLeft, text } from './support/steps.js';

const NO_MISSIONS = 'No missions yet. Import tasks planned in the cloud.';

test('A mission made in the planner appears with no tap', async ({ page, farm }) => {
  const machine = await farm.addMachine();
  await signIn(page, farm.manager, machineAt(machine, 'missions'));
  await expect(text(page, NO_MISSIONS)).toBeVisible();

  await farm.planner.sendWebhook(farm.webhookUrl, [
    plotTask({ name: 'Roll oats', machineId: machine.id }),
  ]);

  await expect(card(page, 'Roll oats')).toContainText('From the planner');
});

test('A swiped mission comes back if the cloud fails to delete it, and goes once it does', async ({
  page,
  farm,
  allowedErrors,
}) => {
  allowedErrors.push(/deleteMission/);
  const machine = await farm.addMachine();
  const mission = await farm.draftMission(machine);
  await signIn(page, farm.manager, machineAt(machine, 'missions'));
  const held = [];
  await page.route('**/deleteMission', (route) => held.push(route));

  await swipeLeft(card(page, mission.name));
  await dialogButton(page, 'Delete').click();
  await expect(card(page, mission.name)).toBeHidden();
  await expect.poll(() => held).toHaveLength(1);
  await held[0].abort();

  await expect(page.getByRole('dialog')).toContainText('The server could not be reached');
  await expect(card(page, mission.name)).toBeVisible();

  await page.unrouteAll();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(text(page, NO_MISSIONS)).toBeVisible();
});
