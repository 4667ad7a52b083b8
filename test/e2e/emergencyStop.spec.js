import { machineAt, missionAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import { button, holdEmergencyStop, signIn, text } from './support/steps.js';

test('Emergency Stop overtakes a Pause that is stuck in the network', async ({ page, farm }) => {
  const machine = await farm.addMachine();
  await signIn(page, farm.manager, missionAt(await farm.startMission(machine), 'live'));
  const heard = [];
  machine.on('command', ({ kind }) => heard.push(kind));
  await page.route('**/sendCommand', () => {});
  await button(page, 'Pause').click();
  await expect(button(page, 'Pause')).toBeDisabled();

  await holdEmergencyStop(page, machine);

  await expect(text(page, 'Stopped')).toBeVisible();
  await expect(text(page, 'Emergency Stop is latched')).toBeVisible();
  expect(heard).toEqual(['estop']);
});

test('Emergency Stop works while a camera hangs, but not on a mere tap', async ({
  page,
  farm,
  cameraRig,
}) => {
  const machine = await farm.addMachine({ cameras: cameraRig.cameras });
  await farm.startMission(machine);
  cameraRig.mode = 'hanging';
  await signIn(page, farm.manager, machineAt(machine, 'cameras'));

  await button(page, 'Emergency Stop').click();
  await expect(text(page, 'Feed unavailable')).toBeVisible();
  expect(cameraRig.requests).not.toHaveLength(0);
  expect(machine.moving).toBe(true);

  await holdEmergencyStop(page, machine);

  await expect(text(page, 'Emergency Stop is latched')).toBeVisible();
  expect(machine.mission.state).toBe('stopped');
});
