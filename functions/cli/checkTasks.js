// Prints what a file would import, using the server's own readers and no emulator.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LIMITS } from '@swathline/domain/limits.js';
import { widthSchema } from '@swathline/domain/missionConfig.js';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { assertInsideField } from '@swathline/domain/planning/verifyPasses.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { findFileTasks } from '../services/planner/file.js';
import { SIZE_LIMIT } from '../services/planner/message.js';
import { checkTasks } from '../services/planner/readTasks.js';
import { TRIAL_WIDTH_M } from '../services/planner/route.js';

const USAGE = 'Usage: npm run -s check:tasks -- FILE [--width METRES]';

let bytesRead = 0;

function readWithinLimit(path) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw new Refusal(`${path} is not a file.`);
  bytesRead += file.size;
  if (bytesRead > LIMITS.plannerBytes) throw new Refusal(`The task data is over ${SIZE_LIMIT}.`);
  return readFileSync(path);
}

function readBeside(path, name) {
  const match = readdirSync(dirname(path)).find((other) => other.toUpperCase() === name);
  return match && readWithinLimit(join(dirname(path), match));
}

const hectares = (value) => Number(value.toFixed(6));

/** What Save would make of a task at this width, with headland turns on. */
function trySaving({ field: { boundary }, route, guidance, notes }, widthM) {
  try {
    const geometry = { boundary, route, guidance, routeBy: route ? 'planner' : 'app' };
    const plan = planRoute(geometry, { widthM, headlandTurns: true });
    if (!route) assertInsideField(boundary, plan.route, widthM);
    return { passes: plan.passes, coveredHa: hectares(plan.totalAreaHa), notes };
  } catch (error) {
    return { passes: 0, coveredHa: 0, notes: [...notes, error.message] };
  }
}

function describe(task, chosenWidthM) {
  const { name, field, widthM, route, implement, customer, product } = task;
  const passesAtM = chosenWidthM ?? widthM ?? TRIAL_WIDTH_M;
  return {
    name,
    fieldName: field.name,
    fieldAreaHa: hectares(field.areaHa),
    holes: field.holes,
    obstacles: field.obstacles,
    implement: implement?.name ?? null,
    customer,
    product,
    widthM,
    routeBy: route ? 'planner' : 'app',
    passesAtM,
    ...trySaving(task, passesAtM),
  };
}

function check() {
  const { values, positionals } = parseArgs({
    options: { width: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Refusal(USAGE);
  const widthM = values.width === undefined ? null : widthSchema().validateSync(values.width);
  // npm runs scripts from the project's root, and says in INIT_CWD where it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const found = findFileTasks(readWithinLimit(path), (name) => readBeside(path, name));
  const { tasks, skipped } = checkTasks(found, { id: parse(path).name });
  return { missions: tasks.map((task) => describe(task, widthM)), skipped };
}

try {
  console.log(JSON.stringify(check(), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
