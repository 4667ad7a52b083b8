import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { FIELDS } from '../../dev/demo/fields.js';
import { farmAt } from '../../functions/models/paths.js';
import { caughtUp } from '../emulator/farm.js';
import { loggedDrive, unitedHa } from '../unit/trail/measures.js';
import { missionAt } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  card,
  confirmAndStart,
  dialogButton,
  figure,
  holdEmergencyStop,
  onMap,
  reading,
  signIn,
  text,
} from './support/steps.js';

// 10.5 ha. On a small plot, even one run doubles over 2 % where its passes meet the headland.
const DRILLING = { ...FIELDS.long, config: { widthM: 4, speedKmh: 12 } };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

// Within 0.0056 ha, since a screen shows two decimals and the CSV four.
const butForRounding = (ha) => expect.closeTo(ha, 1.95);

async function runToTheEnd(farm, machine, task) {
  const mission = await farm.startMission(machine, await farm.readyMission(machine, task));
  machine.fault('finishesNow');
  await caughtUp(machine);
  return mission;
}

async function download(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

const exportCoverage = async (page) =>
  JSON.parse(await download(page, 'Export coverage (GeoJSON)')).features[0].geometry.coordinates;

test.describe('@season', () => {
  test('A job stopped near 40 % and continued on another machine is worked once, all over', async ({
    page,
    farm,
  }) => {
    const first = await farm.addMachine({ name: 'First Tractor' });
    const second = await farm.addMachine({ name: 'Second Tractor' });
    const inOneRun = await runToTheEnd(farm, second, DRILLING);
    first.headStartMs = 57 * 60_000;
    const mission = await farm.startMission(first, await farm.readyMission(first, DRILLING));
    await caughtUp(first);
    // It now creeps, and so is still near 40 % however long the page takes.
    first.timeScale = 0.01;

    await signIn(page, await farm.addPerson('operator'), missionAt(mission, 'live'));
    await expect(text(page, /^(3[5-9]|4[0-5])%$/)).toBeVisible();
    await holdEmergencyStop(page, first);
    await button(page, 'View report').click();
    const before = await exportCoverage(page);

    await button(page, 'Continue remaining').click();
    await page.getByRole('combobox', { name: 'Machine' }).selectOption(second.name);
    await dialogButton(page, 'Create').click();
    await expect(text(page, 'Remaining route')).toBeVisible();
    await expect(onMap(page, 'earlierSwath').first()).toBeVisible();
    await button(page, 'Start').click();
    await confirmAndStart(page);
    second.fault('finishesNow');
    await caughtUp(second);
    await button(page, 'View report').click();
    const after = await exportCoverage(page);

    await page.goto(missionAt(inOneRun, 'report'));
    const oneRunHa = unitedHa(await exportCoverage(page));
    const twoRunsHa = unitedHa([...before, ...after]);
    expect(twoRunsHa / oneRunHa).toBeGreaterThanOrEqual(0.99);
    expect((unitedHa(before) + unitedHa(after) - twoRunsHa) / oneRunHa).toBeLessThan(0.02);
  });

  test('The report for the logged job cci-b is within 0.5 % of 6.879 ha', async ({
    page,
    farm,
  }) => {
    test.skip(!process.env.FIELD_DATA, 'FIELD_DATA is not set');
    const { track, field, widthM } = await loggedDrive('cci-b');
    const machine = await farm.addMachine({ position: [track[0].lon, track[0].lat] });
    machine.track = track;
    const mission = await runToTheEnd(farm, machine, { geojson: field, config: { widthM } });

    await signIn(page, farm.manager, missionAt(mission, 'report'));

    expect(Math.abs((await figure(page, 'Covered')) / 6.879 - 1)).toBeLessThan(0.005);
    await expect(onMap(page, 'covered')).toBeVisible();
    await expect(onMap(page, 'doubled')).toBeVisible();
  });

  test('Pause all on three machines names the silent one', async ({ page, farm }) => {
    const machines = [];
    for (const name of ['Drill', 'Mower', 'Sprayer']) {
      machines.push(await farm.addMachine({ name }));
      await farm.startMission(machines.at(-1));
    }
    await signIn(page, farm.manager);
    await expect(reading(page, 'Working: 3')).toBeVisible();
    machines[1].fault('silent');

    await button(page, 'Pause all').click();

    await expect(reading(page, 'Mower: No response from machine')).toBeInViewport();
    await expect(reading(page, /^(Drill|Sprayer): Acknowledged$/)).toHaveCount(2);
    await expect(text(page, '2 of 3 machines paused')).toBeVisible();
    expect(machines.map(({ moving }) => moving)).toEqual([false, true, false]);
  });

  test('The logbook and its CSV agree with the reports, and a deleted mission leaves no trail', async ({
    page,
    farm,
  }) => {
    const machine = await farm.addMachine();
    const kept = await runToTheEnd(farm, machine, { name: 'Harrow, "deep"' });
    const doomed = await runToTheEnd(farm, machine, {
      name: 'Roll',
      config: { widthM: 20, headlandTurns: false },
    });
    await signIn(page, farm.manager);
    await button(page, 'Logbook').click();

    const reportedHa = {};
    for (const { name } of [kept, doomed]) {
      await card(page, name).click();
      reportedHa[name] = await figure(page, 'Covered');
      await button(page, 'Back').click();
    }

    async function expectLogbookOf(...missions) {
      await expect(reading(page, `Missions: ${missions.length}`)).toBeVisible();
      const rows = Papa.parse(await download(page, 'Export CSV'), {
        header: true,
        dynamicTyping: true,
      }).data;
      const column = (title) => rows.map((row) => row[title]);
      expect(column('Mission')).toEqual(missions.map(({ name }) => name));
      expect(column('Net area (ha)')).toEqual(
        missions.map(({ name }) => butForRounding(reportedHa[name])),
      );
      expect(await figure(page, 'Net area')).toEqual(butForRounding(sum(column('Net area (ha)'))));
    }
    await expectLogbookOf(doomed, kept);

    const storedParts = () => farmAt(farm.orgId).mission(doomed.id).listCollections();
    expect(await storedParts()).not.toHaveLength(0);
    await card(page, doomed.name).click();
    await button(page, 'Delete mission').click();
    await expect(dialogButton(page, 'Export coverage first')).toBeVisible();
    await dialogButton(page, 'Delete').click();

    await expectLogbookOf(kept);
    await expect.poll(storedParts).toHaveLength(0);
  });
});
