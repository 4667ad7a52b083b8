// Runs some of the campaign's waves on emulators of its own, and sends each one's results to run.js.

import { exitWith } from '../emulator/setupProblem.js';
import { startStack } from '../emulator/stack.js';
import { failureReport, runWave } from './wave.js';

const resultOf = (scene) => ({
  statuses: scene.facts.tap.flatMap(({ status }) => status ?? []),
  agreedAfterMs: scene.agreedAfterMs,
  failure: scene.violations.size ? failureReport(scene) : null,
});

async function runBatch(waves) {
  const stack = await startStack().catch(exitWith);
  const { FIRESTORE_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = stack.env;
  const allDocuments = `http://${host}/emulator/v1/projects/${project}/databases/(default)/documents`;
  for (const wave of waves) {
    process.send((await runWave(stack, wave)).map(resultOf));
    // Each wave starts empty, with no request of the last one under way.
    await stack.killFunctions();
    await fetch(allDocuments, { method: 'DELETE' });
    await stack.startFunctions();
  }
  await stack.stop();
  process.exit();
}

process.once('message', runBatch);
process.once('disconnect', () => process.exit(1));
