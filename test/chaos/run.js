// The fault campaign: `npm run chaos -- --seed 1 --runs 1000`. With `--without expiry` or
// `--without duplicate` the kit lacks that check, and the campaign must fail.

import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { exitWith, SetupProblem } from '../emulator/setupProblem.js';
import { startStack } from '../emulator/stack.js';
import { failureReport, runWave } from './wave.js';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '40' },
    // More than a core can carry would add delays that outlast the healing of the links.
    together: { type: 'string', default: String(Math.min(32, 10 * availableParallelism())) },
    without: { type: 'string', multiple: true, default: [] },
  },
});
const [seed, runs, together] = [values.seed, values.runs, values.together].map(Number);
if (![seed + 1, runs, together].every((number) => Number.isInteger(number) && number > 0)) {
  exitWith(new SetupProblem('--seed, --runs and --together take whole numbers.'));
}

const stack = await startStack().catch(exitWith);
const { FIRESTORE_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = stack.env;
const allDocuments = `http://${host}/emulator/v1/projects/${project}/databases/(default)/documents`;
const outcomes = { acked: 0, rejected: 0, timeout: 0 };
const agreedAfterMs = [];
let failed = 0;
for (let done = 0; done < runs;) {
  const scenarios = Array.from({ length: Math.min(together, runs - done) }, (_, index) => ({
    seed: seed + done + index,
    without: values.without,
  }));
  for (const scene of await runWave(stack, scenarios)) {
    for (const { status } of scene.facts.tap) if (status) outcomes[status] += 1;
    agreedAfterMs.push(scene.agreedAfterMs);
    if (!scene.violations.size) continue;
    failed += 1;
    console.log(failureReport(scene));
  }
  done += scenarios.length;
  // Each wave starts empty, with no request of the last one under way.
  await stack.killFunctions();
  await fetch(allDocuments, { method: 'DELETE' });
  await stack.startFunctions();
  const commands = Object.entries(outcomes).map(([status, count]) => `${count} ${status}`);
  console.log(`${done} of ${runs} scenarios run; commands: ${commands.join(', ')}`);
}
await stack.stop();
const waits = agreedAfterMs
  .sort((a, b) => a - b)
  .map((ms) => (ms === Infinity ? 'never' : `${(ms / 1000).toFixed(1)} s`));
console.log(`Agreement after healing: median ${waits[runs >> 1]}, slowest ${waits.at(-1)}`);
console.log(`${runs - failed} passed, ${failed} failed`);
process.exit(failed ? 1 : 0);
