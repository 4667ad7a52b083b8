// The fault campaign: `npm run chaos -- --seed 1 --runs 1000`. With `--without expiry` or
// `--without duplicate` the kit lacks that check, and the campaign must fail.

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { exitWith, SetupProblem } from '../emulator/setupProblem.js';
import { COMMAND_CHECKS } from '../standins/machine/commandGuard.js';

// The Firestore emulator slows as it ages, since even deleted documents weigh on its queries.
const WAVES_PER_BATCH = 8;
const CORES_PER_BATCH = 2;
// Each batch under way holds about 2 GB.
const MOST_LANES = 4;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '32' },
    // Twice as many can fill a restarted server's core, and its backlog then outlasts the healing.
    together: { type: 'string', default: '8' },
    without: { type: 'string', multiple: true, default: [] },
  },
});
const { without } = values;
const [seed, runs, together] = [values.seed, values.runs, values.together].map(Number);
if (![seed + 1, runs, together].every((number) => Number.isInteger(number) && number > 0)) {
  exitWith(new SetupProblem('--seed, --runs and --together take whole numbers.'));
}
const checks = COMMAND_CHECKS.map(({ name }) => name);
if (!without.every((name) => checks.includes(name))) {
  exitWith(new SetupProblem(`--without takes one of ${checks.join(', ')}.`));
}

const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );

const lanes = Math.min(MOST_LANES, Math.floor(availableParallelism() / CORES_PER_BATCH)) || 1;
const scenarios = Array.from({ length: runs }, (_, n) => ({ seed: seed + n, without }));
const waves = inGroups(scenarios, together);
const batches = inGroups(waves, Math.min(WAVES_PER_BATCH, Math.ceil(waves.length / lanes)));
const results = [];
const outcomes = { acked: 0, rejected: 0, timeout: 0 };

function takeWave(wave) {
  results.push(...wave);
  for (const { statuses, failure } of wave) {
    for (const status of statuses) outcomes[status] += 1;
    if (failure) console.log(failure);
  }
  const commands = Object.entries(outcomes).map(([status, count]) => `${count} ${status}`);
  console.log(`${results.length} of ${runs} scenarios run; commands: ${commands.join(', ')}`);
}

async function runLane() {
  while (batches.length) {
    const batch = fork(new URL('batch.js', import.meta.url), { serialization: 'advanced' });
    batch.on('message', takeWave).send(batches.shift());
    const [code] = await once(batch, 'close');
    if (code !== 0) exitWith(new SetupProblem('A batch of scenarios broke off before its end.'));
  }
}
await Promise.all(Array.from({ length: lanes }, runLane));

const failed = results.filter(({ failure }) => failure).length;
const waits = results
  .map(({ agreedAfterMs }) => agreedAfterMs)
  .sort((a, b) => a - b)
  .map((ms) => (ms === Infinity ? 'never' : `${(ms / 1000).toFixed(1)} s`));
console.log(`Agreement after healing: median ${waits[runs >> 1]}, slowest ${waits.at(-1)}`);
console.log(`${results.length - failed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
