import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FIELDS } from '../../dev/demo/fields.js';
import { plotTask, YARD } from '../emulator/plots.js';
import { expect, test } from './support/fixtures.js';
import { button, confirmAndStart, onMap, signIn, text } from './support/steps.js';

/** A real planner's route if `FIELD_DATA` is set, and otherwise a demo field. */
async function fieldToWork() {
  if (!process.env.FIELD_DATA) return { geojson: FIELDS.long.geojson, position: YARD };
  const path = join(process.env.FIELD_DATA, 'routes/gaos-swaths.geojson');
  const geojson = JSON.parse(await readFile(path, 'utf8'));
  const [firstPass] = geojson.features[1].geometry.coordinates;
  return { geojson, position: firstPass[0], passes: 134 };
}

test('An operator imports, saves, checks, starts, pauses, resumes and completes a job @main-job', async ({
  page,
  farm,
}) => {
  test.slow();
  const { geojson, position, passes = '\\d+' } = await fieldToWork();
  const machine = await farm.addMachine({ position, timeScale: 100 });
  const implement = { id: 'drill', name: 'Seed drill', widthM: 3 };
  farm.planner.entries.push(plotTask({ name: 'Drill barley', geojson, implement }));

  const progress = async () =>
    Number(await page.getByRole('progressbar', { name: 'Progress' }).getAttribute('aria-valuenow'));
  const swathDrawn = () =>
    onMap(page, 'swath').evaluateAll(
      (shapes) => shapes.map((shape) => shape.outerHTML).join('').length,
    );

  await test.step('import', async () => {
    await signIn(page, await farm.addPerson('operator'));
    await text(page, machine.name).click();
    await button(page, /^Missions/).click();
    await button(page, /^Import/).click();
    await expect(text(page, 'Draft')).toBeVisible();
  });

  await test.step('configure and save', async () => {
    await text(page, 'Drill barley').click();
    await expect(page.getByRole('group', { name: RegExp(`^Passes: ${passes}$`) })).toBeVisible();
    await page.getByRole('textbox', { name: /speed/i }).fill('9,5');
    await button(page, 'Save').click();
    await expect(button(page, 'Saved')).toBeVisible();
  });

  await test.step('check and start', async () => {
    await button(page, 'Start').click();
    await expect(page.getByRole('group', { name: /^GNSS: Passed/ })).toBeVisible();
    await confirmAndStart(page);
    await expect(text(page, 'Running')).toBeVisible();
    expect(machine.plan.config).toMatchObject({ speedKmh: 9.5, widthM: 3 });
  });

  await test.step('watch the marker move and the swath fill in', async () => {
    await expect.poll(swathDrawn).toBeGreaterThan(0);
    const [marker, swath] = [await onMap(page, 'machine').boundingBox(), await swathDrawn()];
    await expect.poll(() => onMap(page, 'machine').boundingBox()).not.toEqual(marker);
    await expect.poll(swathDrawn).toBeGreaterThan(swath);
    await expect.poll(progress).toBeGreaterThan(0);
  });

  await test.step('pause and resume', async () => {
    await button(page, 'Pause').click();
    await expect(text(page, 'Paused')).toBeVisible();
    expect(machine.pose.speedKmh).toBe(0);
    await button(page, 'Resume').click();
    await button(page, 'Yes, resume').click();
    await expect(text(page, 'Running')).toBeVisible();
  });

  await test.step('complete', async () => {
    machine.timeScale = 1500;
    await expect(text(page, 'Completed')).toBeVisible({ timeout: 120_000 });
    expect(await progress()).toBe(100);
  });
});

test('A ready mission starts within six taps of Fleet', async ({ page, farm }) => {
  const machine = await farm.addMachine();
  const mission = await farm.readyMission(machine);
  await signIn(page, farm.manager);

  await text(page, machine.name).click();
  await button(page, /^Missions/).click();
  await text(page, mission.name).click();
  await button(page, 'Start').click();
  await confirmAndStart(page);

  await expect(text(page, 'Running')).toBeVisible();
});
