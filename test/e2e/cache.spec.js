import { makeAccount } from '../emulator/people.js';
import { machineAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import { button, card, dialogButton, signIn, text } from './support/steps.js';

const TOKEN_LIFE_MS = 3_600_000;

/** All that the site has written to the device: its local storage, and the files behind SQLite. */
const keptOnDevice = (page) =>
  page.evaluate(async () => {
    async function contentOf(entry) {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      return (await Array.fromAsync(entry.values(), contentOf)).join();
    }
    return JSON.stringify(localStorage) + (await contentOf(await navigator.storage.getDirectory()));
  });

// A file cannot be read while it is being written, so a failed read is tried again too.
const expectKept = (page, words, kept = true) =>
  expect(async () => expect((await keptOnDevice(page)).includes(words), words).toBe(kept)).toPass({
    timeout: 15_000,
  });

test('With no network and an expired token, the app opens on the saved fleet and says how old it is', async ({
  page,
  context,
  baseURL,
  farm,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const machine = await farm.addMachine();
  const mission = await farm.readyMission(machine);
  await signIn(page, await farm.addPerson('operator'));
  await expectKept(page, mission.name);

  // The app's own files still load, as they do from a phone's storage.
  await context.route(
    ({ origin }) => origin !== baseURL,
    (route) => route.abort('internetdisconnected'),
  );
  await context.clock.setSystemTime(Date.now() + 25 * TOKEN_LIFE_MS);
  await page.reload();

  await expect(text(page, 'This phone is offline')).toBeVisible();
  await expect(text(page, /^Last updated \d+ \w+, \d+:\d\d$/)).toBeVisible();
  await expect(card(page, machine.name)).toContainText(/Offline.*1 day ago/);
  await card(page, machine.name).click();
  await expect(button(page, 'Emergency Stop')).toBeVisible();
  await button(page, 'Missions').click();
  await expect(card(page, mission.name)).toContainText('Ready');
  await expect(button(page, 'Import')).toBeDisabled();

  await context.unrouteAll();
  await expect(button(page, 'Import')).toBeEnabled();
  await expect(text(page, /^Last updated/)).toBeHidden();
});

test('A second tab, which cannot open the cache, still watches and commands', async ({
  page,
  context,
  farm,
}) => {
  const machine = await farm.addMachine();
  const mission = await farm.startMission(machine);
  await signIn(page, farm.manager);
  await expectKept(page, mission.name);

  const second = await context.newPage();
  await second.goto(machineAt(machine));
  await card(second, 'Watch live').click();
  await button(second, 'Pause').click();

  await expect(text(second, 'Paused')).toBeVisible();
  await expect(card(page, machine.name)).toContainText('Paused');
});

test('The next user of a device finds nothing of the last', async ({ page, farm }) => {
  const machine = await farm.addMachine();
  const mission = await farm.readyMission(machine);
  await signIn(page, farm.manager);
  await expectKept(page, mission.name);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Imperial' }).click();

  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();

  await expect(page).toHaveTitle(/Sign in/);
  for (const words of [machine.name, mission.name, farm.manager.email])
    await expectKept(page, words, false);
  await signIn(page, await makeAccount(), machineAt(machine));
  await expect(text(page, 'This machine is not available')).toBeVisible();
  await button(page, 'Back to Fleet').click();
  await expect(text(page, 'No machines linked to your account yet')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
});
