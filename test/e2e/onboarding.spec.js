import { pairMachine } from '../emulator/farm.js';
import { madeUpEmail, setPasswordByMail } from '../emulator/people.js';
import { plotTask } from '../emulator/plots.js';
import { runScript } from '../server/runScript.js';
import { startPlanner } from '../standins/planner.js';
import { test as base, expect } from './support/fixtures.js';
import {
  button,
  card,
  confirmAndStart,
  dialogButton,
  onMap,
  signIn,
  text,
} from './support/steps.js';

const test = base.extend({
  async planner({}, provide) {
    const planner = await startPlanner({ entries: [plotTask({ name: 'Drill barley' })] });
    await provide(planner);
    await planner.close();
  },

  async machines({}, provide) {
    const machines = [];
    await provide(machines);
    for (const machine of machines) machine.stop();
  },
});

async function farmCommand(args, variables) {
  const { status, stdout, stderr } = await runScript('farm', args, variables);
  expect(status, stderr).toBe(0);
  return stdout;
}

test('A new farm pairs a machine and lets an operator run it, until they are removed @onboarding', async ({
  page: office,
  newDevice,
  planner,
  machines,
}) => {
  test.slow();
  const [manager, operator] = ['manager', 'operator'].map(madeUpEmail);
  const phone = await newDevice();

  await test.step('the deployer creates the farm and connects its planner', async () => {
    const made = await farmCommand(['create', '--name', 'Mill Farm', '--email', manager]);
    const [, farmId] = made.match(/^Created farm (\S+)\./);
    await farmCommand(['planner', '--farm', farmId, '--url', planner.url], {
      PLANNER_KEY: planner.key,
    });
  });

  await test.step('the manager sets a password and signs in', async () => {
    await office.goto('/');
    await office.getByRole('textbox', { name: 'E-mail' }).fill(manager);
    await button(office, 'Forgot password?').click();
    await dialogButton(office, 'Send link').click();
    await expect(text(office, 'Check your e-mail')).toBeVisible();
    await signIn(office, await setPasswordByMail(manager));
    await expect(text(office, 'Mill Farm')).toBeVisible();
    await expect(text(office, 'No machines linked to your account yet')).toBeVisible();
  });

  await test.step('the manager pairs two machines', async () => {
    await button(office, 'Settings').click();
    await button(office, 'Machines').click();
    for (const name of ['Drill Tractor', 'Sprayer']) {
      await button(office, 'Pair a machine').click();
      await office.getByRole('textbox', { name: 'Machine name' }).fill(name);
      await dialogButton(office, 'Get a code').click();
      const code = await office.getByTestId('pairing-code').textContent();
      machines.push(await pairMachine(code, { name }));
      await expect(text(office, `${name} is paired`)).toBeVisible();
      await dialogButton(office, 'Done').click();
    }
  });

  await test.step('the manager adds an operator, limited to one of them', async () => {
    await button(office, 'Back').click();
    await button(office, 'Team').click();
    await button(office, 'Add a person').click();
    await office.getByRole('textbox', { name: 'E-mail' }).fill(operator);
    await office.getByRole('radio', { name: 'Only some' }).click();
    await office.getByRole('checkbox', { name: 'Drill Tractor' }).click();
    await button(office, 'Add to team').click();
    await dialogButton(office, 'Done').click();
    await expect(card(office, operator)).toContainText(/1 machine.*Operator.*Invited/);
  });

  await test.step('the operator sees only that machine, and runs a mission', async () => {
    await signIn(phone, await setPasswordByMail(operator));
    await expect(phone.getByTestId('machine-card')).toHaveText([/Drill Tractor/]);
    await card(phone, 'Drill Tractor').click();
    await button(phone, 'Missions').click();
    await button(phone, 'Import').click();
    await card(phone, 'Drill barley').click();
    await button(phone, 'Start').click();
    await confirmAndStart(phone);
    await expect(text(phone, 'Running')).toBeVisible();
    await expect(onMap(phone, 'machine')).toBeVisible();
    await expect(button(phone, 'Pause')).toBeEnabled();
  });

  await test.step('removed mid-mission, they lose live data and controls', async () => {
    await card(office, operator).click();
    await button(office, 'Remove from team').click();
    await dialogButton(office, 'Remove').click();

    await expect(text(phone, 'This mission is not available')).toBeVisible();
    await expect(button(phone, /Pause|Resume|Stop/)).toHaveCount(0);
    await expect(onMap(phone, 'machine')).toBeHidden();
    await button(phone, 'Back to Fleet').click();
    await expect(text(phone, 'No machines linked to your account yet')).toBeVisible();

    await expect(card(office, '@farm.example')).toHaveText([RegExp(manager)]);
    expect(machines[0].moving).toBe(true);
  });
});
