import { makeAccount } from '../emulator/people.js';
import { plotTask } from '../emulator/plots.js';
import { checklistOf, machineAt, missionAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  card,
  confirmAndStart,
  onMap,
  reading,
  signIn,
  swipeLeft,
  text,
} from './support/steps.js';

const CONNECTION_LOST = 'Connection lost — machine follows its onboard safety rules';
const RED = /^rgb\([12]\d\d, [0-6]?\d, [0-6]?\d\)$/;

async function watchRunningMission(page, farm, role = 'operator') {
  const machine = await farm.addMachine();
  const mission = await farm.startMission(machine);
  await signIn(page, await farm.addPerson(role));
  await card(page, machine.name).click();
  await card(page, 'Watch live').click();
  await expect(page).toHaveTitle(/Live mission/);
  await expect(text(page, 'Running')).toBeVisible();
  return { machine, mission };
}

async function openAlertsFromLiveMission(page) {
  await button(page, 'Back').click();
  await expect(page).toHaveTitle(/Machine/);
  await button(page, 'Back').click();
  await button(page, /^Alerts/).click();
}

test.describe('@acceptance', () => {
  test('1. A new account sees the empty Fleet and a refresh button', async ({ page }) => {
    await signIn(page, await makeAccount());

    await expect(text(page, 'No machines linked to your account yet')).toBeVisible();
    await expect(button(page, 'Refresh')).toBeEnabled();
  });

  test('2. Import brings the two tasks in the cloud as two drafts', async ({ page, farm }) => {
    const machine = await farm.addMachine();
    farm.planner.entries.push(plotTask({ name: 'Drill barley' }), plotTask({ name: 'Roll oats' }));
    await signIn(page, await farm.addPerson('operator'), machineAt(machine, 'missions'));
    await expect(text(page, 'No missions yet. Import tasks planned in the cloud.')).toBeVisible();

    await button(page, 'Import').click();

    await expect(card(page, 'Draft')).toContainText(['Drill barley', 'Roll oats']);
    await expect(card(page, 'Draft')).toHaveCount(2);
  });

  test('3. A speed of 15 is refused inline, and the mission stays a draft', async ({
    page,
    farm,
  }) => {
    const mission = await farm.draftMission(await farm.addMachine());
    await signIn(page, await farm.addPerson('operator'), missionAt(mission, 'configure'));

    await page.getByRole('textbox', { name: 'Working speed' }).fill('15');
    await button(page, 'Save').click();

    await expect(text(page, /^Speed must .* 12 km\/h/)).toBeInViewport();
    await expect(text(page, 'Draft')).toBeVisible();
    const { records } = await farm.manager.call('listChanges', { kind: 'missions' });
    expect(records).toMatchObject([{ state: 'draft', config: mission.config }]);
  });

  test('4. A float fix turns the GNSS check red and disables Start', async ({ page, farm }) => {
    const machine = await farm.addMachine();
    machine.fault('floatFix');
    const mission = await farm.readyMission(machine);

    await signIn(page, await farm.addPerson('operator'), checklistOf(mission));
    await page.getByRole('checkbox', { name: 'Everyone is clear of the machine' }).check();

    const gnss = reading(page, /^GNSS: Blocks start. RTK float/);
    await expect(text(gnss, 'Blocks start')).toHaveCSS('color', RED);
    await expect(button(page, 'Start')).toBeDisabled();

    machine.fault('floatFix', false);
    await expect(button(page, 'Start'), 'nothing else was in the way').toBeEnabled();
  });

  test('5. Start is acknowledged, the mission runs and the marker moves', async ({
    page,
    farm,
  }) => {
    const machine = await farm.addMachine();
    const commands = [];
    machine.on('command', (command) => commands.push(command));
    const mission = await farm.readyMission(machine);
    await signIn(page, await farm.addPerson('operator'), checklistOf(mission));

    await confirmAndStart(page);

    await expect(text(page, 'Running')).toBeVisible();
    expect(commands).toMatchObject([{ kind: 'start', acted: true }]);
    // The map fits itself to the field once that has loaded, which moves the marker too.
    await expect(onMap(page, 'field')).toBeVisible();
    const place = () => onMap(page, 'machine').boundingBox();
    await expect.poll(place).not.toEqual(await place());
    await expect.poll(place).not.toEqual(await place());
  });

  test('6. An ignored Pause shows "No response from machine" after 8 s, and changes nothing', async ({
    page,
    farm,
  }) => {
    const { machine } = await watchRunningMission(page, farm);
    machine.fault('ignoresCommands');

    const beforeTap = performance.now();
    await button(page, 'Pause').click();

    await expect(text(page, 'No response from machine')).toBeVisible();
    expect(performance.now() - beforeTap).toBeGreaterThanOrEqual(8000);
    await expect(text(page, 'Running')).toBeVisible();
    expect(machine.moving).toBe(true);
  });

  test('7. A finished job brings a push, completes the mission and lists the alert', async ({
    page,
    farm,
    pushes,
  }) => {
    const registered = page.waitForResponse('**/registerPushToken', { timeout: 0 });
    const { machine, mission } = await watchRunningMission(page, farm);
    await registered;

    machine.fault('finishesNow');

    await expect.poll(() => pushes).toEqual([`${mission.name} is complete`]);
    await expect(text(page, 'Completed')).toBeVisible();
    await openAlertsFromLiveMission(page);
    await expect(button(page, /^Unread, Info, Tractor 1/)).toContainText(pushes);
  });

  test('8. After 65 s of silence the machine is offline, and only Emergency Stop is left', async ({
    page,
    farm,
  }) => {
    test.slow();
    const { machine } = await watchRunningMission(page, farm);

    machine.fault('silent');
    await Promise.all([
      page.waitForTimeout(65_000),
      expect(text(page, 'Stale')).toBeVisible({ timeout: 30_000 }),
    ]);

    await expect(text(page, 'Offline')).toBeVisible();
    const banner = page.getByRole('alert').filter({ hasText: 'Last heard' });
    await expect(banner).toContainText(CONNECTION_LOST);
    for (const name of ['Pause', 'Resume', 'Stop']) await expect(button(page, name)).toBeDisabled();

    await button(page, 'Emergency Stop').hover();
    await page.mouse.down();
    await expect(text(page, /Use the physical stop on the machine/)).toBeVisible();
    await page.mouse.up();

    await openAlertsFromLiveMission(page);
    await expect(button(page, /^Unread, Critical, Tractor 1/)).toContainText([CONNECTION_LOST]);
  });

  test('9. A swipe does not delete a running mission, and says why', async ({ page, farm }) => {
    const machine = await farm.addMachine();
    const mission = await farm.startMission(machine);
    await signIn(page, await farm.addPerson('operator'), machineAt(machine, 'missions'));

    await swipeLeft(card(page, mission.name));

    await expect(text(page, 'A running mission cannot be deleted. Stop it first.')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(card(page, mission.name)).toContainText('Running');
  });

  test('10. A viewer sees Live mission with no control', async ({ page, farm }) => {
    await watchRunningMission(page, farm, 'viewer');

    await expect(onMap(page, 'machine')).toBeVisible();
    await expect(button(page, /Start|Pause|Resume|Stop/)).toHaveCount(0);
  });

  test('11. A camera marked unavailable shows "Feed unavailable"', async ({
    page,
    farm,
    cameraRig,
  }) => {
    const machine = await farm.addMachine({ cameras: cameraRig.cameras });
    machine.fault('cameraUnavailable');
    await signIn(page, await farm.addPerson('operator'));

    await card(page, machine.name).click();
    await button(page, 'Cameras').click();

    await expect(text(page, 'Feed unavailable')).toBeVisible();
    expect(cameraRig.requests).toEqual([]);
  });
});
